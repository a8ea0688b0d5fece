import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { storeMedia } from '../../sync/media/localMedia';
import { ensureFreeSpace } from '../../sync/media/storageSpace';
import { useFormContext } from '../FormContext';
import useMediaQuota from './useMediaQuota';

/** The list of items that answers a media question. It takes the props of the field's Input. */
const useMediaAnswer = ({ field, path, value, onChange }) => {
  const dispatch = useDispatch();
  const { answerForm, submissionId, saveNow } = useFormContext();
  const quota = useMediaQuota(field, value);

  // Reads the form, because `value` is stale once a capture has awaited anything.
  const changeItems = async transformItems => {
    const items = transformItems(answerForm.form.getValues(path) ?? []);
    onChange(items.length > 0 ? items : null);
    await saveNow();
  };

  return {
    items: value ?? [],
    quota,

    /** Resolves to whether the draft is stored, so that a capture may start. Rejects with `storage_low`. */
    prepareCapture: async () => {
      Keyboard.dismiss();
      const isSaved = await saveNow();
      await dispatch(ensureFreeSpace(field.type));
      return isSaved;
    },

    /** Takes storeMedia's file attributes, and resolves to the start of an item. */
    storeFile: file =>
      dispatch(storeMedia({ submissionId, kind: field.type, ...file })),

    trackImport: answerForm.trackImport,
    addItem: item => changeItems(items => [...items, item]),
    replaceItem: ({ mediaId }, replacement) =>
      changeItems(items =>
        items.map(item => (item.mediaId === mediaId ? replacement : item)),
      ),
    removeItem: ({ mediaId }) =>
      changeItems(items => items.filter(item => item.mediaId !== mediaId)),
  };
};

export default useMediaAnswer;
