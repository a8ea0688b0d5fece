import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import List from '../../components/screen/List';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { useTheme } from '../../theme';
import { useFormContext } from '../FormContext';
import ConsentCard from './ConsentCard';
import { listPageItems } from './pageItems';
import QuestionCard from './QuestionCard';
import { useEvaluation } from './useAnswerForm';

const DRAW_DISTANCE = 600;

const getItemType = item => item.field?.type ?? item.kind;

/** The current page's items. `renderRowItem` renders those that are not questions. */
const QuestionList = ({ paging, rejectionCodes, renderRowItem }) => {
  const { AwareScrollView } = useDevice().keyboard;
  const { spacing } = useTheme();
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // The questions below the screen render after the visible ones have been painted.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const { page, position, checkedPaths } = paging;
  const items = useEvaluation(
    useFormContext().answerForm,
    useCallback(evaluation => listPageItems(page, evaluation), [page]),
  );
  const hint = page.section.header?.hint;

  const scrollToPath = useEffectEvent(path => {
    const index = items.findIndex(item => item.path === path);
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

  // While this function and its item are unchanged, FlashList does not re-render a cell's content.
  const renderItem = useCallback(
    item => {
      const isChecked = checkedPaths.has(item.path);
      if (item.kind === 'consent') {
        return <ConsentCard isChecked={isChecked} />;
      }
      if (item.kind !== 'question') {
        return renderRowItem(item);
      }
      // The key stops FlashList from recycling one question's input state into another.
      return (
        <QuestionCard
          key={item.id}
          field={item.field}
          path={item.path}
          isChecked={isChecked}
          rejectionCode={rejectionCodes?.[item.path]}
        />
      );
    },
    [checkedPaths, rejectionCodes, renderRowItem],
  );

  return (
    <List
      ref={listRef}
      items={items}
      renderItem={renderItem}
      getItemType={getItemType}
      header={Boolean(hint) && <Text color="textMuted">{hint}</Text>}
      renderScrollComponent={AwareScrollView}
      drawDistance={drawDistance}
      onLoad={() => setIsLoaded(true)}
    />
  );
};

export default QuestionList;
