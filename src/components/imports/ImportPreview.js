import { useTranslation } from 'react-i18next';
import Card from '../Card';
import DividedCard from '../DividedCard';
import { Column } from '../Layout';
import ListRow from '../ListRow';
import Notice from '../Notice';
import List from '../screen/List';
import SectionHeading from '../SectionHeading';
import Tag from '../Tag';
import Text from '../Text';
import ImportCounts, { ACTION_TONES, countChanges } from './ImportCounts';
import { formatCount, getRowErrorMessage } from './importMessages';

const getIndexKey = (_, index) => String(index);

const FileRow = ({ fileName, preview }) => (
  <ListRow
    icon="file-table-outline"
    title={fileName}
    subtitle={formatCount('imports.rowCount', preview.rowCount)}
  />
);

const UnlistedCount = ({ count }) =>
  count > 0 && (
    <Text color="textMuted" align="center">
      {formatCount('imports.unlistedCount', count)}
    </Text>
  );

const groupErrorsByRow = errors =>
  [...new Set(errors.map(error => error.rowNumber))].map(rowNumber => ({
    rowNumber,
    errors: errors.filter(error => error.rowNumber === rowNumber),
  }));

const ErrorList = ({ fileName, preview, columns }) => {
  const { t } = useTranslation();

  return (
    <List
      items={groupErrorsByRow(preview.errors)}
      keyExtractor={getIndexKey}
      header={
        <Column gap="md">
          <Card>
            <FileRow fileName={fileName} preview={preview} />
          </Card>
          <Notice
            tone="error"
            message={formatCount('imports.errorCount', preview.errorCount)}
          />
        </Column>
      }
      renderItem={({ rowNumber, errors }) => (
        <Card gap="xs" padding="lg">
          <Text variant="label" color="error">
            {t('imports.rowNumber', { rowNumber })}
          </Text>
          {errors.map((error, index) => (
            <Text key={index}>{getRowErrorMessage(error, columns)}</Text>
          ))}
        </Card>
      )}
      footer={
        <UnlistedCount count={preview.errorCount - preview.errors.length} />
      }
    />
  );
};

const RowList = ({ fileName, preview }) => {
  const { t } = useTranslation();

  return (
    <List
      items={preview.rows}
      keyExtractor={getIndexKey}
      header={
        <Column gap="md">
          <DividedCard>
            <FileRow fileName={fileName} preview={preview} />
            <ImportCounts result={preview} />
          </DividedCard>
          {countChanges(preview) === 0 && (
            <Notice tone="success" message={t('imports.noChanges')} />
          )}
          {preview.ignoredHeadings.length > 0 && (
            <Notice
              tone="warning"
              message={t('imports.ignoredHeadings', {
                count: preview.ignoredHeadings.length,
                headings: preview.ignoredHeadings.join(', '),
              })}
            />
          )}
          <SectionHeading title={t('imports.preview')} />
        </Column>
      }
      renderItem={row => (
        <Card>
          <ListRow
            title={row.title}
            subtitle={row.details.join('\n')}
            tag={
              <Tag
                tone={ACTION_TONES[row.action]}
                label={t(`imports.actions.${row.action}`)}
              />
            }
          />
        </Card>
      )}
      footer={<UnlistedCount count={preview.rowCount - preview.rows.length} />}
    />
  );
};

const ImportPreview = props =>
  props.preview.errorCount > 0 ? (
    <ErrorList {...props} />
  ) : (
    <RowList {...props} />
  );

export default ImportPreview;
