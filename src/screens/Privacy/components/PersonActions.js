import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getPersonExportUrl } from '../../../api/privacy';
import Button from '../../../components/Button';
import BottomBar from '../../../components/screen/BottomBar';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import { showToast } from '../../../components/Toast';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useHasRight from '../../../hooks/useHasRight';
import {
  useCreatePersonExportMutation,
  useErasePersonMutation,
} from '../../../store/endpoints/privacy';
import { shareServerFile } from '../../../sync/sharing';

const PersonActions = ({ contact, submissionCount }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmSheet = useSheet();
  const canViewAll = useHasRight('viewAll');
  const canViewPersonalData = useHasRight('viewPersonalData');
  const [createPersonExport] = useCreatePersonExportMutation();
  const [erasePerson, { isLoading: isErasing }] = useErasePersonMutation();

  const [exportSubmissions, isExporting] = useAsyncAction(async () => {
    const { id } = await createPersonExport(contact).unwrap();
    await dispatch(
      shareServerFile({
        url: getPersonExportUrl(id),
        fileName: `${t('privacy.exportFileName')}.zip`,
        contentType: 'application/zip',
      }),
    );
  });

  const confirmErasure = () =>
    confirmSheet.open({
      title: t('privacy.eraseTitle'),
      message: t('privacy.eraseMessage', { contact, count: submissionCount }),
      confirmLabel: t('privacy.eraseConfirm'),
      onConfirm: async () => {
        const entry = await erasePerson(contact).unwrap();
        showToast(t('privacy.erased', { count: entry.submissionCount }));
      },
    });

  return (
    <>
      <BottomBar>
        {canViewAll && canViewPersonalData && (
          <Button
            variant="outline"
            icon="export-variant"
            label={t('privacy.export')}
            isBusy={isExporting}
            onPress={exportSubmissions}
          />
        )}
        <Button
          variant="destructive"
          icon="eraser"
          label={t('privacy.erase')}
          isBusy={isErasing}
          onPress={confirmErasure}
        />
      </BottomBar>
      <ConfirmSheet sheet={confirmSheet} />
    </>
  );
};

export default PersonActions;
