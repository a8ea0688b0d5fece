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
  const getItems = () => answerForm.form.getValues(path) ?? [];

  const getItemsWithReplacement = ({ mediaId }, replacement) =>
    getItems().map(item => (item.mediaId === mediaId ? replacement : item));

  const saveItems = async items => {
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
    addItem: item => saveItems([...getItems(), item]),
    replaceItem: (item, replacement) =>
      saveItems(getItemsWithReplacement(item, replacement)),
    removeItem: ({ mediaId }) =>
      saveItems(getItems().filter(item => item.mediaId !== mediaId)),

    /** For typed details, which the form's autosave stores like any typed answer. */
    updateItem: (item, changes) =>
      onChange(getItemsWithReplacement(item, { ...item, ...changes })),
  };
};

export default useMediaAnswer;
