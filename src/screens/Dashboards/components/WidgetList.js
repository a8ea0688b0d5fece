import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../../components/Layout';
import List from '../../../components/screen/List';
import useSheet from '../../../components/sheets/useSheet';
import { groupIntoRows } from '../../../domain/widgets';
import useScrollToAddedWidget from '../hooks/useScrollToAddedWidget';
import WidgetActionSheets from './WidgetActionSheets';
import WidgetCard from './WidgetCard';

const MIN_CARD_WIDTH = 130;

/** Other props go to List. */
const WidgetList = ({ items, canEdit, onRefresh, ...listProps }) => {
  const actionSheet = useSheet();
  const listRef = useScrollToAddedWidget(items);
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const cardStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CARD_WIDTH * fontScale,
  };

  const renderRow = row => (
    <Row wrap gap="md" align="stretch">
      {row.map(item => (
        <WidgetCard
          key={item.widget.id}
          {...item}
          onOpenActions={() => actionSheet.open(item)}
          style={cardStyle}
        />
      ))}
    </Row>
  );

  return (
    <>
      <List
        ref={listRef}
        items={groupIntoRows(items)}
        keyExtractor={([{ widget }]) => widget.id}
        getItemType={([{ widget }]) => widget.chart}
        renderItem={renderRow}
        onRefresh={onRefresh}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        {...listProps}
      />
      <WidgetActionSheets
        sheet={actionSheet}
        canEdit={canEdit}
        canReorder={canEdit && items.length > 1}
        onDeleted={onRefresh}
      />
    </>
  );
};

export default WidgetList;
