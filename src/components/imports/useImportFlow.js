import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_IMPORT_BYTES } from '../../api/imports';
import { useDevice } from '../../device/DeviceContext';
import AppError from '../../domain/AppError';
import useAsyncAction from '../../hooks/useAsyncAction';
import { applyImport, previewImport } from '../../sync/imports';

/** `selection` is null, or the picked file's `fileName` and then its `preview` or `error`. */
const useImportFlow = ({ url, onImported }) => {
  const dispatch = useDispatch();
  const { documentPicker, files } = useDevice();
  const [selection, setSelection] = useState(null);
  const [result, setResult] = useState(null);

  const [pickFile, isChecking] = useAsyncAction(
    async () => {
      const [file] = await documentPicker.pickDocuments({
        extensions: ['csv', 'xlsx'],
      });
      if (!file) {
        return;
      }
      const { fileName, bytes, uri } = file;
      setSelection({ fileName });
      if (bytes > MAX_IMPORT_BYTES) {
        throw new AppError(
          'import_too_large',
          `bytes=${bytes} exceeds ${MAX_IMPORT_BYTES}`,
        );
      }

      const content = await files.readArrayBuffer(uri);
      const preview = await dispatch(previewImport({ url, content }));
      setSelection({ fileName, content, preview });
    },
    {
      onError: error =>
        setSelection(current => ({ fileName: current?.fileName, error })),
    },
  );

  const [importFile, isImporting] = useAsyncAction(async () => {
    setResult(await dispatch(applyImport({ url, content: selection.content })));
    onImported?.();
  });

  return { selection, result, pickFile, isChecking, importFile, isImporting };
};

export default useImportFlow;
