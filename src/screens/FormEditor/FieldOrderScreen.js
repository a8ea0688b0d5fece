import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import BottomBar from '../../components/screen/BottomBar';
import Screen from '../../components/screen/Screen';
import SortableList from '../../components/SortableList';
import { applyFieldOrder } from '../../domain/formEditor/fieldList';
import { FIELD_TYPES } from '../../fields/registry';
import OrderCard from './components/OrderCard';
import { getFieldLabel, getTypeName } from './descriptions';
import { useEditor } from './EditorContext';

/** Reorders one range of listFieldRanges. Route params: `{ title, startIndex, endIndex }`. */
const FieldOrderScreen = ({ navigation, route }) => {
  const { title, startIndex, endIndex } = route.params;
  const { t } = useTranslation();
  const { content, updateFields } = useEditor();

  const renderField = (field, _index, dragHandle) => (
    <OrderCard
      icon={FIELD_TYPES[field.type].icon}
      title={getFieldLabel(field)}
      subtitle={getTypeName(field.type)}
      dragHandle={dragHandle}
    />
  );

  return (
    <Screen title={t('formEditor.reorder.title')} subtitle={title}>
      <SortableList
        items={content.fields.slice(startIndex, endIndex)}
        renderItem={renderField}
        getItemLabel={getFieldLabel}
        onReorder={orderedFields =>
          updateFields(fields =>
            applyFieldOrder(fields, startIndex, orderedFields),
          )
        }
      />
      <BottomBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </BottomBar>
    </Screen>
  );
};

export default FieldOrderScreen;
