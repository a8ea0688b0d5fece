import { Image, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getInitials } from '../domain/text';
import useDownloadedFile from '../hooks/useDownloadedFile';
import { selectPhotoUrl } from '../store/selectors/photos';
import { makeStyles } from '../theme';
import IconBadge from './IconBadge';
import Text from './Text';

const getTextVariant = size => {
  if (size >= 96) {
    return 'figure';
  }
  if (size >= 56) {
    return 'sheetTitle';
  }
  return size >= 40 ? 'label' : 'tag';
};

/** Initials, covered by the photo at `photoUrl` or that of the user with `userId`. */
const Avatar = ({ name, userId, photoUrl, size = 44 }) => {
  const styles = useStyles();
  const cachedUrl = useSelector(state => selectPhotoUrl(state, userId));
  const { uri } = useDownloadedFile(photoUrl ?? cachedUrl, {
    extension: 'jpg',
  });

  return (
    <IconBadge size={size}>
      <Text
        aria-hidden
        variant={getTextVariant(size)}
        color="accent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
      {uri && (
        <Image
          aria-hidden
          testID="avatar-photo"
          source={{ uri }}
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
    </IconBadge>
  );
};

const useStyles = makeStyles(({ radii }) => ({
  photo: { borderRadius: radii.round },
}));

export default Avatar;
