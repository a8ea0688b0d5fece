import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import BottomBar from '../../components/screen/BottomBar';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import SortableList from '../../components/SortableList';
import Text from '../../components/Text';
import { getFieldLabel } from './descriptions';
import { useEditor } from './EditorContext';

// SortableList mounts every row, so a longer list is virtualised and can only be sorted.
const MAX_DRAGGABLE_OPTIONS = 150;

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
    <Card>
      <Row>
        <Column fill padding="lg">
          <Text variant="value" color={option.label ? 'text' : 'textMuted'}>
            {option.label || t('formEditor.options.untitled')}
          </Text>
        </Column>
        {dragHandle}
      </Row>
    </Card>
  );

  return (
    <Screen
      title={t('formEditor.options.orderTitle')}
      subtitle={getFieldLabel(field)}
    >
      {field.options.length > MAX_DRAGGABLE_OPTIONS ? (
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
