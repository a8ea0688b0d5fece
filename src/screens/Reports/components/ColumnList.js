import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import OptionRow from '../../../components/inputs/OptionRow';
import { Column, Row } from '../../../components/Layout';
import SectionHeading from '../../../components/SectionHeading';
import useSheet from '../../../components/sheets/useSheet';
import SortableList from '../../../components/SortableList';
import Text from '../../../components/Text';
import { useTheme } from '../../../theme';
import { joinDetails } from '../reportDisplay';
import ColumnRenameSheet from './ColumnRenameSheet';

const getColumnKey = column => column.key;

const describeColumn = (column, t) =>
  [
    column.customLabel && column.label,
    column.sectionLabel &&
      t('reports.layouts.inSection', { name: column.sectionLabel }),
    column.isRemoved && t('reports.layouts.removedField'),
  ].reduce(joinDetails);

/** Selects, reorders and renames the result of buildEditableColumns. */
const ColumnList = ({ header, columns, onChange }) => {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const renameSheet = useSheet();
  const selectedCount = columns.filter(column => column.isSelected).length;
  const areAllSelected = selectedCount === columns.length;

  const updateColumn = (key, changes) =>
    onChange(
      columns.map(column =>
        column.key === key ? { ...column, ...changes } : column,
      ),
    );
  const toggleAll = () =>
    onChange(
      columns.map(column => ({ ...column, isSelected: !areAllSelected })),
    );

  const renderColumn = (column, _index, dragHandle) => (
    <Card>
      <Row style={{ paddingStart: spacing.md }}>
        <Column fill>
          <OptionRow
            isMultiple
            label={column.customLabel || column.label}
            hint={describeColumn(column, t)}
            isSelected={column.isSelected}
            onPress={() =>
              updateColumn(column.key, { isSelected: !column.isSelected })
            }
          />
        </Column>
        <IconButton
          icon="pencil-outline"
          size={20}
          label={t('reports.layouts.rename', { name: column.label })}
          onPress={() => renameSheet.open(column)}
        />
        {dragHandle}
      </Row>
    </Card>
  );

  return (
    <>
      <SortableList
        items={columns}
        keyExtractor={getColumnKey}
        renderItem={renderColumn}
        onReorder={onChange}
        header={
          <Column gap="sm">
            {header}
            <Column>
              <SectionHeading
                title={t('reports.layouts.selectedCount', {
                  selectedCount,
                  total: columns.length,
                })}
                trailing={
                  <Button
                    variant="link"
                    label={t(
                      areAllSelected
                        ? 'reports.layouts.selectNone'
                        : 'reports.layouts.selectAll',
                    )}
                    onPress={toggleAll}
                  />
                }
              />
              <Text variant="caption" color="textMuted">
                {t('reports.layouts.columnsHint')}
              </Text>
            </Column>
          </Column>
        }
      />
      {renameSheet.isOpen && (
        <ColumnRenameSheet sheet={renameSheet} onChange={updateColumn} />
      )}
    </>
  );
};

export default ColumnList;
