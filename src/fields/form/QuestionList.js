import { useEffect, useEffectEvent, useRef, useState } from 'react';
import List from '../../components/screen/List';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { useTheme } from '../../theme';
import QuestionCard from './QuestionCard';

const getItemType = item => item.field?.type ?? item.kind;

/** The current page's items. `renderRowItem` renders those that are not questions. */
const QuestionList = ({ paging, rejectionCodes, renderRowItem }) => {
  const { AwareScrollView } = useDevice().keyboard;
  const { spacing } = useTheme();
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { page, position, checkedPaths } = paging;
  const hint = page.section.header?.hint;

  const scrollToPath = useEffectEvent(path => {
    const index = page.items.findIndex(item => item.path === path);
    listRef.current?.scrollToIndex({
      index,
      viewOffset: -spacing.lg,
      animated: true,
    });
  });

  useEffect(() => {
    if (isLoaded && position.targetPath) {
      scrollToPath(position.targetPath);
    }
  }, [isLoaded, position]);

  // The key stops FlashList from recycling one question's input state into another.
  const renderItem = item =>
    item.kind === 'question' ? (
      <QuestionCard
        key={item.id}
        field={item.field}
        path={item.path}
        isChecked={checkedPaths.has(item.path)}
        rejectionCode={rejectionCodes?.[item.path]}
      />
    ) : (
      renderRowItem(item)
    );

  return (
    <List
      ref={listRef}
      items={page.items}
      renderItem={renderItem}
      getItemType={getItemType}
      header={Boolean(hint) && <Text color="textMuted">{hint}</Text>}
      renderScrollComponent={AwareScrollView}
      drawDistance={600}
      onLoad={() => setIsLoaded(true)}
    />
  );
};

export default QuestionList;
