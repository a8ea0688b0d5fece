import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { showToast } from '../../../components/Toast';
import { useDevice } from '../../../device/DeviceContext';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useIsWindowShort from '../../../hooks/useIsWindowShort';
import { removeProfilePhoto, saveProfilePhoto } from '../../../sync/profile';
import { makeStyles } from '../../../theme';

const MAX_UPLOAD_DIMENSION = 1024;

const ProfilePhoto = ({ user, confirmSheet }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const isWindowShort = useIsWindowShort();
  const { files, gallery } = useDevice();

  const [choosePhoto, isUploading] = useAsyncAction(async () => {
    const [photo] = await gallery.pickPhotos({
      maxCount: 1,
      maxDimension: MAX_UPLOAD_DIMENSION,
    });
    if (photo) {
      await dispatch(saveProfilePhoto(await files.readArrayBuffer(photo.uri)));
      showToast(t('profile.photoSaved'));
    }
  });

  const confirmRemoval = () =>
    confirmSheet.open({
      title: t('profile.removePhotoTitle'),
      message: t('profile.removePhotoMessage'),
      confirmLabel: t('profile.removePhoto'),
      onConfirm: async () => {
        await dispatch(removeProfilePhoto());
        showToast(t('profile.photoRemoved'));
      },
    });

  return (
    <Card gap="xs" align="center" style={styles.card}>
      <Avatar
        name={user.displayName}
        photoUrl={user.photoUrl}
        size={isWindowShort ? 64 : 112}
      />
      <Row wrap justify="center" style={styles.actions}>
        <Button
          variant="link"
          icon="image-outline"
          label={
            user.photoUrl ? t('profile.changePhoto') : t('profile.addPhoto')
          }
          isBusy={isUploading}
          onPress={choosePhoto}
        />
        {user.photoUrl && (
          <Button
            variant="link"
            icon="trash-can-outline"
            label={t('common.remove')}
            disabled={isUploading}
            onPress={confirmRemoval}
          />
        )}
      </Row>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  actions: { columnGap: spacing.xl },
}));

export default ProfilePhoto;
