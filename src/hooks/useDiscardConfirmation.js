import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useSheet from '../components/sheets/useSheet';

/**
 * Asks before a screen with unsaved changes is left. Render `<ConfirmSheet sheet={discardSheet} />`,
 * and call `allowLeaving()` before navigating away after a save.
 */
const useDiscardConfirmation = hasUnsavedChanges => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discardSheet = useSheet();
  const openSheet = discardSheet.open;
  const isLeavingAllowed = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!hasUnsavedChanges || isLeavingAllowed.current) {
          return;
        }
        event.preventDefault();
        openSheet({
          title: t('common.discardTitle'),
          message: t('common.discardMessage'),
          confirmLabel: t('common.discard'),
          cancelLabel: t('common.keepEditing'),
          onConfirm: () => navigation.dispatch(event.data.action),
        });
      }),
    [navigation, hasUnsavedChanges, openSheet, t],
  );

  const allowLeaving = () => {
    isLeavingAllowed.current = true;
  };

  return { discardSheet, allowLeaving };
};

export default useDiscardConfirmation;
