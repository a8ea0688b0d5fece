import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { advanceTime } from './TestPhone';

// Longer than a screen transition, a sheet's animation and the autosave delay.
const SETTLE_DELAY_MS = 1000;

export const settleApp = (delayMs = SETTLE_DELAY_MS) =>
  act(() => advanceTime(delayMs));

/** Renders the whole app on a TestPhone. */
export const renderApp = async phone => {
  render(<App device={phone.device} store={phone.store} />);
  await settleApp();
};

export const pressElement = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp(0);
  await settleApp();
};

export const enterText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp(0);
};
