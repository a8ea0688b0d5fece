import { useTranslation } from 'react-i18next';
import Icon from '../../../../components/Icon';
import { Row } from '../../../../components/Layout';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { makeStyles } from '../../../../theme';
import { getColumnLabel } from './cellTexts';
import FixedCell from './FixedCell';
import { MAX_TABLE_FONT_SCALE } from './useTableGrid';

const SORT_ICONS = {
  ascending: 'arrow-up',
  descending: 'arrow-down',
  unsorted: 'unfold-more-horizontal',
  unsortable: 'lock-outline',
};

const getSortState = (column, { sortBy, isDescending }) => {
  if (column.id === sortBy) {
    return isDescending ? 'descending' : 'ascending';
  }
  return column.isSortable ? 'unsorted' : 'unsortable';
};

const HeaderCell = ({ column, width, height, sort, onSort }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = getColumnLabel(column);
  const sortState = getSortState(column, sort);
  const isActive = column.id === sort.sortBy;

  return (
    <Touchable
      aria-label={t(`records.table.${sortState}`, { label })}
      disabled={!column.isSortable}
      onPress={() =>
        onSort({ sortBy: column.id, isDescending: sortState === 'ascending' })
      }
      style={[styles.cell, { width, height }]}
    >
      <Text
        variant="captionStrong"
        color={isActive ? 'accent' : 'text'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Icon
        name={SORT_ICONS[sortState]}
        size={16}
        color={isActive ? 'accent' : 'textMuted'}
      />
    </Touchable>
  );
};

const TableHeader = ({ grid, sort, onSort }) => {
  const styles = useStyles();
  const cellProps = { height: grid.rowHeight, sort, onSort };

  return (
    <Row style={[styles.row, styles.fill]}>
      <FixedCell grid={grid} style={styles.fill}>
        <HeaderCell column={grid.fixedColumn} {...cellProps} />
      </FixedCell>
      {grid.mountedColumns.map(column => (
        <HeaderCell
          key={column.id}
          column={column}
          width={grid.columnWidth}
          {...cellProps}
        />
      ))}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  fill: { backgroundColor: colors.accentTint },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
  label: { flexShrink: 1 },
}));

export default TableHeader;
