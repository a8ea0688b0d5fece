import { useTranslation } from 'react-i18next';
import RightsCard from '../../../components/people/RightsCard';
import { formatTimestamp } from '../../../i18n/format';

const describeApiKey = (apiKey, t) => {
  if (apiKey.revoked) {
    return {
      icon: 'key-remove',
      tone: 'textMuted',
      subtitle: t('apiKeys.revoked'),
    };
  }
  if (!apiKey.isCreatorActive) {
    return {
      icon: 'pause',
      tone: 'warning',
      subtitle: t('apiKeys.paused', { name: apiKey.creatorName }),
    };
  }
  return {
    icon: 'key-variant',
    subtitle: apiKey.lastUsedAt
      ? t('apiKeys.lastUsedAt', { time: formatTimestamp(apiKey.lastUsedAt) })
      : t('apiKeys.neverUsed'),
    rights: apiKey.effectiveRights,
  };
};

const ApiKeyCard = ({ apiKey, onPress }) => {
  const { t } = useTranslation();

  return (
    <RightsCard
      title={apiKey.label}
      onPress={onPress}
      {...describeApiKey(apiKey, t)}
    />
  );
};

export default ApiKeyCard;
