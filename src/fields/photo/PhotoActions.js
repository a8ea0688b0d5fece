import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import { Row } from '../../components/Layout';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useSheet from '../../components/sheets/useSheet';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { makeStyles } from '../../theme';
import useRemovalConfirmation from '../common/useRemovalConfirmation';
import CaptionSheet from './CaptionSheet';
import PhotoAnnotator from './PhotoAnnotator';

const ActionButton = ({ icon, label, color = 'text', ...props }) => (
  <Touchable aria-label={label} style={useStyles().button} {...props}>
    <Icon name={icon} color={color} />
    <Text variant="tag" color={color} maxFontSizeMultiplier={1.4}>
      {label}
    </Text>
  </Touchable>
);

/** Caption, Draw and Delete for `item`. `uri` is its full photo, or null while that is unavailable. */
const PhotoActions = ({ answer, item, uri, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const captionSheet = useSheet();
  const [isAnnotating, setIsAnnotating] = useState(false);
  const { removalSheet, confirmRemoval } = useRemovalConfirmation(
    'photo',
    onRemove,
  );

  return (
    <>
      <Row style={styles.bar}>
        <ActionButton
          icon="comment-text-outline"
          label={t('capture.photo.caption')}
          onPress={() => captionSheet.open(item)}
        />
        <ActionButton
          icon="draw"
          label={t('capture.photo.annotate')}
          disabled={!uri}
          onPress={() => setIsAnnotating(true)}
        />
        <ActionButton
          icon="trash-can-outline"
          color="error"
          label={t('capture.photo.delete')}
          onPress={() => confirmRemoval(item)}
        />
      </Row>
      <CaptionSheet sheet={captionSheet} onChange={answer.setCaption} />
      <ConfirmSheet sheet={removalSheet} />
      {isAnnotating && (
        <PhotoAnnotator
          uri={uri}
          onSave={overlayUri => answer.annotatePhoto(item, { uri, overlayUri })}
          onClose={() => setIsAnnotating(false)}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
}));

export default PhotoActions;
