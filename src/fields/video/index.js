import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { MAX_VIDEO_SECONDS } from '../../domain/forms/fieldRules/media';
import i18next from '../../i18n';
import MediaDisplay from '../common/MediaDisplay';
import VideoInput from './VideoInput';
import VideoPreview from './VideoPreview';

const Badge = () => {
  const { t } = useTranslation();

  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
      {t('capture.video.limit', { seconds: MAX_VIDEO_SECONDS })}
    </Text>
  );
};

const Display = ({ field, value: [item] }) => (
  <MediaDisplay>
    <VideoPreview title={field.label} item={item} />
  </MediaDisplay>
);

export default {
  icon: 'video-outline',
  Input: VideoInput,
  Badge,
  Display,
  formatValue: () => i18next.t('media.kinds.video'),
};
