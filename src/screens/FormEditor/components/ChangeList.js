import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import IconBadge from '../../../components/IconBadge';
import ListRow from '../../../components/ListRow';
import { listContentChanges } from '../../../domain/formEditor/content';
import { getChangedAttributes } from '../../../domain/objects';
import { formatPair } from '../../../i18n/format';
import { formatRetention, getFieldLabel } from '../descriptions';

const BADGES = {
  added: { icon: 'plus', tone: 'success' },
  changed: { icon: 'pencil-outline' },
  removed: { icon: 'minus', tone: 'error' },
  reordered: { icon: 'swap-vertical' },
  name: { icon: 'form-textbox' },
  consentNotice: { icon: 'shield-check-outline' },
  allowedGroupIds: { icon: 'account-group-outline' },
  retentionDays: { icon: 'timer-sand', tone: 'warning' },
};

const describeFieldChange = (t, { kind, field, previousField }) => {
  if (kind !== 'changed') {
    return t(`formEditor.changes.${kind}`);
  }
  const names = Object.keys(getChangedAttributes(previousField, field)).map(
    name => t(`formEditor.attributes.${name}`),
  );
  return t('formEditor.changes.changed', {
    names: [...new Set(names)].reduce(formatPair),
  });
};

/** What differs between two contents of a template. */
const ChangeList = ({ previous, next }) => {
  const { t } = useTranslation();
  const settingValues = {
    name: next.name,
    retentionDays: formatRetention(next.retentionDays),
  };

  return (
    <DividedCard>
      {listContentChanges(previous, next).map(change => (
        <ListRow
          key={`${change.kind}/${change.field?.id}`}
          leading={<IconBadge size={32} {...BADGES[change.kind]} />}
          title={
            change.field
              ? getFieldLabel(change.field)
              : t(`formEditor.changes.${change.kind}`)
          }
          subtitle={
            change.field
              ? describeFieldChange(t, change)
              : settingValues[change.kind]
          }
        />
      ))}
    </DividedCard>
  );
};

export default ChangeList;
