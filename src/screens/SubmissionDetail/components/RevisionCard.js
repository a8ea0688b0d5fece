import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import { Column } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { listAnswerChanges } from '../../../domain/forms/changes';
import { buildLayout } from '../../../domain/forms/layout';
import { formatAnswer } from '../../../fields/registry';
import { formatTimestamp } from '../../../i18n/format';

const describeRevision = ({ t, revision, previousRevision }) => {
  if (!previousRevision) {
    return { icon: 'send-outline', title: t('submission.history.submitted') };
  }
  return revision.isConflict
    ? {
        icon: 'call-split',
        tone: 'warning',
        title: t('submission.history.conflict'),
      }
    : { icon: 'pencil-outline', title: t('submission.history.edited') };
};

const ChangeList = ({ revision, previousRevision, fields }) => {
  const { t } = useTranslation();
  const changes = listAnswerChanges(
    buildLayout(fields),
    previousRevision.values,
    revision.values,
  );
  const formatSide = (value, field) =>
    value === undefined ? t('fields.notAnswered') : formatAnswer(value, field);

  return (
    <Column gap="md" padding="lg">
      {revision.isConflict && (
        <Notice tone="warning" message={t('submission.history.conflictHint')} />
      )}
      {changes.length === 0 && (
        <Text color="textMuted">{t('submission.history.noChanges')}</Text>
      )}
      {changes.map(({ key, field, before, after }) => (
        <Column key={key} gap="xs">
          <Text variant="caption" color="textMuted">
            {field.label}
          </Text>
          <Text variant="value" selectable>
            {t('submission.history.change', {
              before: formatSide(before, field),
              after: formatSide(after, field),
            })}
          </Text>
        </Column>
      ))}
    </Column>
  );
};

const RevisionCard = ({ revision, previousRevision, fields }) => {
  const { t } = useTranslation();

  return (
    <DividedCard>
      <ListRow
        subtitle={formatTimestamp(revision.updatedAt)}
        tag={
          revision.isCurrent && (
            <Tag
              tone="success"
              icon="check"
              label={t('submission.history.current')}
            />
          )
        }
        {...describeRevision({ t, revision, previousRevision })}
      />
      {previousRevision && (
        <ChangeList
          revision={revision}
          previousRevision={previousRevision}
          fields={fields}
        />
      )}
    </DividedCard>
  );
};

export default RevisionCard;
