import { useSelector } from 'react-redux';
import { getDayInZone } from '../domain/dataViews/dayRanges';
import { selectOrganisation } from '../store/sessionSlice';

const useOrganisationToday = () =>
  getDayInZone(Date.now(), useSelector(selectOrganisation).timeZone);

export default useOrganisationToday;
