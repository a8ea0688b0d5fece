import { useSelector } from 'react-redux';
import { hasRight } from '../domain/rights';
import { selectUser } from '../store/sessionSlice';

const useHasRight = right =>
  useSelector(state => hasRight(selectUser(state), right));

export default useHasRight;
