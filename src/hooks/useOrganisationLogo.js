import { useSelector } from 'react-redux';
import { selectLogo } from '../store/selectors/branding';

/** The logo of `organisation`, or null. An unsaved brand carries its own `logo`. */
const useOrganisationLogo = organisation =>
  useSelector(
    state => organisation?.logo ?? selectLogo(state, organisation?.id),
  );

export default useOrganisationLogo;
