import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import DividedCard from '../../../components/DividedCard';
import Notice from '../../../components/Notice';
import RightTags from '../../../components/people/RightTags';
import Sheet from '../../../components/sheets/Sheet';
import { formatDate, formatPair, formatTimestamp } from '../../../i18n/format';
import Attribute from './Attribute';

const findWarning = (apiKey, t) => {
  const name = apiKey.creatorName;
  if (apiKey.revoked) {
    return t('apiKeys.revokedHint');
  }
  if (!apiKey.isCreatorActive) {
    return t('apiKeys.pausedHint', { name });
  }
  const count = apiKey.rights.length - apiKey.effectiveRights.length;
  return count > 0 ? t('apiKeys.reducedHint', { name, count }) : null;
};

/** Open it with the API key. */
const ApiKeySheet = ({ sheet, onRevoke }) => {
  const { t } = useTranslation();
  const apiKey = sheet.payload;
  const warning = findWarning(apiKey, t);

  return (
    <Sheet
      sheet={sheet}
      title={apiKey.label}
      footer={
        !apiKey.revoked && (
          <Button
            variant="destructive"
            icon="key-remove"
            label={t('apiKeys.revoke')}
            onPress={() => onRevoke(apiKey)}
          />
        )
      }
    >
      {warning && <Notice tone="warning" message={warning} />}
      <DividedCard>
        <Attribute
          label={t('apiKeys.key')}
          text={t('apiKeys.endsIn', { characters: apiKey.lastCharacters })}
        />
        <Attribute
          label={t('apiKeys.createdBy')}
          text={formatPair(apiKey.creatorName, formatDate(apiKey.createdAt))}
        />
        <Attribute
          label={t('apiKeys.lastUsed')}
          text={
            apiKey.lastUsedAt
              ? formatTimestamp(apiKey.lastUsedAt)
              : t('apiKeys.neverUsed')
          }
        />
        <Attribute label={t('apiKeys.rights')}>
          <RightTags rights={apiKey.effectiveRights} />
        </Attribute>
      </DividedCard>
    </Sheet>
  );
};

export default ApiKeySheet;
