import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import { formatDate, formatTimestamp } from '../../../i18n/format';

const PasskeyCard = ({ passkey, onRemove }) => {
  const { t } = useTranslation();
  const { label, createdAt, lastUsedAt } = passkey;

  return (
    <Card>
      <ListRow
        icon="cellphone-key"
        title={label}
        subtitle={t('passkeys.createdAt', { date: formatDate(createdAt) })}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('passkeys.removeNamed', { label })}
            onPress={onRemove}
          />
        }
      >
        <Text variant="caption" color="textMuted">
          {lastUsedAt
            ? t('passkeys.lastUsedAt', { time: formatTimestamp(lastUsedAt) })
            : t('passkeys.neverUsed')}
        </Text>
      </ListRow>
    </Card>
  );
};

export default PasskeyCard;
