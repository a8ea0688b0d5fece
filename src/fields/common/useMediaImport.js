import useAsyncAction from '../../hooks/useAsyncAction';

/**
 * Returns `[importFiles, isImporting]`. `pickFiles()` opens a system picker, and `storeItem(file)`
 * resolves to the item for one picked file. A refused file does not stop the ones after it.
 */
const useMediaImport = (answer, { pickFiles, storeItem }) => {
  const addPickedFiles = async () => {
    const errors = [];
    for (const file of await pickFiles()) {
      try {
        await answer.addItem(await storeItem(file));
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };

  return useAsyncAction(async () => {
    if (await answer.prepareCapture()) {
      await answer.trackImport(addPickedFiles());
    }
  });
};

export default useMediaImport;
