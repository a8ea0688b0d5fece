import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useGetSubmissionQuery } from '../../../store/endpoints/submissions';
import { selectRecord } from '../../../store/queueSlice';
import { selectCachedSubmission } from '../../../store/selectors/submissions';

const selectLocalCopy = (state, id) => {
  const record = selectRecord(state, id);
  return record && record.status !== 'draft'
    ? record
    : selectCachedSubmission(state, id);
};

/** The pending write, else the cached copy, else undefined. */
export const useLocalSubmission = id =>
  useSelector(state => selectLocalCopy(state, id));

/** The phone's copy, else the server's. The result suits QueryContent. */
const useSubmission = id => {
  const localCopy = useLocalSubmission(id);
  // While the screen closes after a deletion, the submission is gone and must not be requested.
  const isFocused = useIsFocused();
  const query = useGetSubmissionQuery(id, {
    skip: Boolean(localCopy) || !isFocused,
  });

  return { ...query, currentData: localCopy ?? query.data };
};

export default useSubmission;
