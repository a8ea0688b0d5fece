import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import useSheet from '../../../components/sheets/useSheet';
import { MAX_SORTABLE_ITEMS } from '../../../components/SortableList';
import { listFieldRanges } from '../../../domain/formEditor/fieldList';
import { getFieldLabel, getSectionLabel } from '../descriptions';
import { EDITOR_ROUTES } from '../EditorContext';
import StatusStrip from './StatusStrip';

/** Leads to dragging one section at a time, in a form that is too long for one SortableList. */
const ReorderStrip = ({ fields }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();

  const buildAction = ({ header, startIndex, endIndex }) => ({
    key: startIndex,
    icon: 'swap-vertical',
    label: getSectionLabel(header),
    hint: t('formEditor.reorder.range', {
      first: getFieldLabel(fields[startIndex]),
      last: getFieldLabel(fields[endIndex - 1]),
    }),
    onPress: () =>
      navigation.navigate(EDITOR_ROUTES.fieldOrder, {
        title: getSectionLabel(header),
        startIndex,
        endIndex,
      }),
  });
  const ranges = sheet.isOpen
    ? listFieldRanges(fields, MAX_SORTABLE_ITEMS)
    : [];

  return (
    <>
      <StatusStrip
        icon="swap-vertical"
        message={t('formEditor.reorder.hint')}
        action={{ label: t('formEditor.reorder.action'), onPress: sheet.open }}
      />
      <ActionListSheet
        sheet={sheet}
        title={t('formEditor.reorder.chooseSection')}
        actions={ranges.map(buildAction)}
      />
    </>
  );
};

export default ReorderStrip;
