import { showToast } from '../Toast';

/** Shows the first of react-hook-form's `errors` in a toast, because its input can be scrolled out of view. */
const showFirstError = errors =>
  showToast(Object.values(errors)[0].message, { tone: 'warning' });

export default showFirstError;
