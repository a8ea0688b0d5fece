import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import BottomBar from '../../components/screen/BottomBar';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import SortableList, {
  MAX_SORTABLE_ITEMS,
} from '../../components/SortableList';
import OrderCard from './components/OrderCard';
import { getFieldLabel } from './descriptions';
import { useEditor } from './EditorContext';

/** Route params: `{ fieldId }`. */
const OptionOrderScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { fieldsById, changeField } = useEditor();
  const field = fieldsById.get(route.params.fieldId);

  const changeOptions = options => changeField(field.id, { options });
  const sortOptions = () => {
    const collator = new Intl.Collator(undefined, { numeric: true });
    changeOptions(
      [...field.options].sort((first, second) =>
        collator.compare(first.label, second.label),
      ),
    );
  };

  const renderOption = (option, _index, dragHandle) => (
    <OrderCard
      title={option.label || t('formEditor.options.untitled')}
      dragHandle={dragHandle}
    />
  );

  return (
    <Screen
      title={t('formEditor.options.orderTitle')}
      subtitle={getFieldLabel(field)}
    >
      {field.options.length > MAX_SORTABLE_ITEMS ? (
        <List items={field.options} renderItem={renderOption} />
      ) : (
        <SortableList
          items={field.options}
          renderItem={renderOption}
          onReorder={changeOptions}
        />
      )}
      <BottomBar>
        <Button
          variant="outline"
          icon="sort-alphabetical-ascending"
          label={t('formEditor.options.sort')}
          onPress={sortOptions}
        />
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </BottomBar>
    </Screen>
  );
};

export default OptionOrderScreen;
