import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { readTemplateDrafts } from '../../../sync/templateEditing';

/** The unsaved work on this phone by template id, read on focus. The result suits QueryContent. */
const useTemplateDrafts = () => {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});

  const refetch = useCallback(() => {
    dispatch(readTemplateDrafts()).then(
      currentData => setResult({ currentData }),
      error => setResult({ error, isError: true }),
    );
  }, [dispatch]);
  useFocusEffect(refetch);

  return { ...result, refetch };
};

export default useTemplateDrafts;
