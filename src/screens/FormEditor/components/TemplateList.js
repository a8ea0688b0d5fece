import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchInput from '../../../components/inputs/SearchInput';
import { Column } from '../../../components/Layout';
import List from '../../../components/screen/List';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';
import { matchesQuery } from '../../../domain/text';
import useSyncNow from '../../../hooks/useSyncNow';
import FormListEmpty from '../../FormList/components/FormListEmpty';
import useTemplateDrafts from '../hooks/useTemplateDrafts';
import TemplateRow from './TemplateRow';

const STATUSES = ['draft', 'published', 'archived'];
const MAX_TEMPLATES_WITHOUT_SEARCH = 7;

const StatusHeading = ({ status, count }) => {
  const { t } = useTranslation();

  return (
    <SectionHeading
      title={t(`formEditor.list.statuses.${status}`)}
      trailing={
        <Text variant="caption" color="textMuted">
          {t('formEditor.list.formCount', { count })}
        </Text>
      }
    />
  );
};

const TemplateList = ({ templates, onOpenActions }) => {
  const { t } = useTranslation();
  const [startSync] = useSyncNow();
  const draftsById = useTemplateDrafts().currentData ?? {};
  const [query, setQuery] = useState('');
  const isSearchable =
    templates.length > MAX_TEMPLATES_WITHOUT_SEARCH || query !== '';

  const matches = templates.filter(({ name }) => matchesQuery(name, query));
  const templatesByStatus = Object.fromEntries(
    STATUSES.map(status => [
      status,
      matches.filter(template => template.status === status),
    ]),
  );

  const renderItem = template => {
    const group = templatesByStatus[template.status];
    return (
      <Column gap="md">
        {template === group[0] && (
          <StatusHeading status={template.status} count={group.length} />
        )}
        <TemplateRow
          template={template}
          hasUnsavedChanges={template.id in draftsById}
          onOpenActions={onOpenActions}
        />
      </Column>
    );
  };

  return (
    <List
      items={Object.values(templatesByStatus).flat()}
      renderItem={renderItem}
      header={
        isSearchable && (
          <SearchInput
            label={t('formList.search')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      empty={<FormListEmpty query={query} />}
      onRefresh={startSync}
      hasFloatingButton
    />
  );
};

export default TemplateList;
