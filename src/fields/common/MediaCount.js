import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import useMediaQuota from './useMediaQuota';

const MediaCount = ({ field, value }) => {
  const { t } = useTranslation();
  const { usedCount, maxCount, isShared } = useMediaQuota(field, value);

  return (
    <Text
      variant="caption"
      color={usedCount > maxCount ? 'error' : 'textMuted'}
      maxFontSizeMultiplier={1.4}
    >
      {t(isShared ? 'capture.sharedCount' : 'capture.count', {
        usedCount,
        maxCount,
      })}
    </Text>
  );
};

export default MediaCount;
