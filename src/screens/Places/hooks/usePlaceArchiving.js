import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useSheet from '../../../components/sheets/useSheet';
import { showToast } from '../../../components/Toast';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { archivePlace, restorePlace } from '../../../sync/places/changes';

const usePlaceArchiving = place => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const archiveSheet = useSheet();

  const [sendChange, isArchiving] = useAsyncAction(async (thunk, message) => {
    await dispatch(thunk);
    showToast(message);
  });

  const toggleArchived = () => {
    if (place.isArchived) {
      sendChange(restorePlace(place.id), t('places.restoredToast'));
      return;
    }
    archiveSheet.open({
      title: t('places.archiveTitle'),
      message: t('places.archiveMessage'),
      confirmLabel: t('places.archive'),
      variant: 'primary',
      onConfirm: () =>
        sendChange(archivePlace(place.id), t('places.archivedToast')),
    });
  };

  return { archiveSheet, toggleArchived, isArchiving };
};

export default usePlaceArchiving;
