import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useSheet from '../../../components/sheets/useSheet';
import { showToast } from '../../../components/Toast';
import { ROUTES } from '../../../navigation/routes';
import {
  archiveTemplate,
  deleteTemplate,
  restoreTemplate,
} from '../../../sync/templateEditing';

/** The actions that a template's status allows, for an ActionListSheet. Render `confirmSheet`. */
const useTemplateActions = ({ onStatusChanged, onDeleted } = {}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirmSheet = useSheet();

  const changeStatus = async (thunk, message) => {
    const { status } = await dispatch(thunk);
    onStatusChanged?.(status);
    showToast(message);
  };

  const restoreArchivedTemplate = ({ id }) =>
    changeStatus(restoreTemplate(id), t('formEditor.actions.restored'));

  const confirmArchiving = ({ id, name }) =>
    confirmSheet.open({
      title: t('formEditor.actions.archiveTitle', { name }),
      message: t('formEditor.actions.archiveMessage'),
      confirmLabel: t('formEditor.actions.archive'),
      variant: 'primary',
      onConfirm: () =>
        changeStatus(archiveTemplate(id), t('formEditor.actions.archived')),
    });

  const confirmDeletion = ({ id, name }) =>
    confirmSheet.open({
      title: t('formEditor.actions.deleteTitle', { name }),
      message: t('formEditor.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: async () => {
        await dispatch(deleteTemplate(id));
        onDeleted?.();
        showToast(t('formEditor.actions.deleted'));
      },
    });

  const listActions = template =>
    [
      template.version > 0 && {
        icon: 'table',
        label: t('formList.viewRecords'),
        onPress: () =>
          navigation.navigate(ROUTES.records, { templateId: template.id }),
      },
      template.status === 'published' && {
        icon: 'archive-arrow-down-outline',
        label: t('formEditor.actions.archive'),
        onPress: () => confirmArchiving(template),
      },
      template.status === 'archived' && {
        icon: 'archive-arrow-up-outline',
        label: t('formEditor.actions.restore'),
        onPress: () => restoreArchivedTemplate(template),
      },
      template.version === 0 && {
        icon: 'trash-can-outline',
        label: t('formEditor.actions.delete'),
        isDestructive: true,
        onPress: () => confirmDeletion(template),
      },
    ].filter(Boolean);

  return { listActions, restoreArchivedTemplate, confirmSheet };
};

export default useTemplateActions;
