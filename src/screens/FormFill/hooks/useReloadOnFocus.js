import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { ROUTES } from '../../../navigation/routes';
import { selectRecord } from '../../../store/queueSlice';

/**
 * A screen above this one can open the same draft, for example from a task's notification.
 * If it changed the draft, this form reloads instead of saving its older answers over it.
 */
const useReloadOnFocus = (writer, draftId) => {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    const getRecord = () => selectRecord(store.getState(), draftId);
    let recordAtBlur = getRecord();

    const removeBlurListener = navigation.addListener('blur', () => {
      recordAtBlur = writer.saveNow().then(getRecord);
    });
    const removeFocusListener = navigation.addListener('focus', async () => {
      if ((await recordAtBlur) === getRecord()) {
        return;
      }
      writer.stopSaving();
      if (getRecord()?.status === 'draft') {
        navigation.replace(ROUTES.formFill, { draftId });
      } else {
        navigation.goBack();
      }
    });

    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [draftId, navigation, store, writer]);
};

export default useReloadOnFocus;
