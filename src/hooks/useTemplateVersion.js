import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectivitySlice';
import { selectTemplateVersion } from '../store/templateVersionsSlice';
import { loadTemplateVersion } from '../sync/templateVersions';

/** A template version from the phone, downloaded if absent. The result suits QueryContent. */
const useTemplateVersion = ({ templateId, templateVersion }) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const version = useSelector(state =>
    selectTemplateVersion(state, { templateId, templateVersion }),
  );
  const [error, setError] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    setError(null);
    dispatch(loadTemplateVersion({ templateId, templateVersion })).catch(
      setError,
    );
  }, [dispatch, templateId, templateVersion, isOnline, attemptCount]);

  return {
    currentData: version,
    error,
    isError: error !== null,
    refetch: () => setAttemptCount(attemptCount + 1),
  };
};

export default useTemplateVersion;
