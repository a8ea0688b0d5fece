import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import { showToast } from '../../../components/Toast';
import { ROUTES } from '../../../navigation/routes';
import { useDeleteWidgetMutation } from '../../../store/endpoints/dashboards';
import ValueTableSheet from './ValueTableSheet';

/** A widget's menu and the sheets that it leads to. Open `sheet` with `{ widget, values }`. */
const WidgetActionSheets = ({ sheet, canEdit, canReorder, onDeleted }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tableSheet = useSheet();
  const confirmSheet = useSheet();
  const [deleteWidget] = useDeleteWidgetMutation();
  const { widget, values } = sheet.payload ?? {};

  const confirmDeletion = () =>
    confirmSheet.open({
      title: t('dashboards.deleteTitle', { title: widget.title }),
      message: t('dashboards.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: async () => {
        await deleteWidget(widget.id).unwrap();
        showToast(t('dashboards.deleted'));
        await onDeleted();
      },
    });

  const actions = [
    {
      icon: 'file-document-multiple-outline',
      label: t('dashboards.actions.viewRecords'),
      onPress: () =>
        navigation.navigate(ROUTES.records, {
          templateId: widget.templateId,
          from: values.from,
          to: values.to,
          // A widget does not count deleted submissions.
          status: 'synced',
        }),
    },
    values?.isAvailable && {
      icon: 'table',
      label: t('dashboards.actions.showTable'),
      onPress: () => tableSheet.open({ widget, values }),
    },
    canEdit && {
      icon: 'pencil-outline',
      label: t('dashboards.actions.edit'),
      onPress: () => navigation.navigate(ROUTES.widgetEditor, { widget }),
    },
    canReorder && {
      icon: 'swap-vertical',
      label: t('dashboards.actions.reorder'),
      onPress: () => navigation.navigate(ROUTES.widgetOrder),
    },
    canEdit && {
      icon: 'trash-can-outline',
      label: t('dashboards.actions.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <ActionListSheet
        sheet={sheet}
        title={widget?.title}
        actions={actions.filter(Boolean)}
      />
      <ValueTableSheet sheet={tableSheet} />
      <ConfirmSheet sheet={confirmSheet} />
    </>
  );
};

export default WidgetActionSheets;
