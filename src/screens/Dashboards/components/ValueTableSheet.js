import { useMemo } from 'react';
import Divider from '../../../components/Divider';
import { Column, Row } from '../../../components/Layout';
import Sheet, { SheetList } from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { formatDayRange } from '../../../i18n/formatDays';
import { makeStyles } from '../../../theme';
import { buildChartPoints, formatValue } from '../widgetDisplay';

const listRows = (widget, values) =>
  widget.chart === 'number'
    ? [
        {
          key: widget.id,
          label: widget.title,
          valueText: formatValue(values.value, values.unit),
        },
      ]
    : buildChartPoints(widget, values);

const ValueTable = ({ widget, values }) => {
  const styles = useStyles();
  const rows = useMemo(() => listRows(widget, values), [widget, values]);

  return (
    <>
      <Text color="textMuted">{formatDayRange(values)}</Text>
      <SheetList
        role="list"
        data={rows}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <Row accessible role="listitem" gap="md" style={styles.row}>
            <Column fill>
              <Text>{item.label}</Text>
            </Column>
            <Text variant="label">{item.valueText}</Text>
          </Row>
        )}
      />
    </>
  );
};

/** A widget's values as text. Open it with `{ widget, values }`. */
const ValueTableSheet = ({ sheet }) => (
  <Sheet sheet={sheet} title={sheet.payload?.widget.title} isScrollable={false}>
    {sheet.payload && <ValueTable {...sheet.payload} />}
  </Sheet>
);

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
}));

export default ValueTableSheet;
