import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnsentCount } from '../store/queueSlice';
import { signOut } from '../sync/session';

/** The ConfirmSheet payload for signing out. It names the number of unsent records. */
const useSignOutConfirmation = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);

  return {
    title: t('settings.signOutTitle'),
    message:
      unsentCount > 0
        ? t('settings.signOutUnsent', { count: unsentCount })
        : t('settings.signOutMessage'),
    confirmLabel: t('settings.signOut'),
    onConfirm: () => dispatch(signOut()),
  };
};

export default useSignOutConfirmation;
