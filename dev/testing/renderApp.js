import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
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

const pressAndSettle = async element => {
  fireEvent.press(element);
  await settleApp(0);
  await settleApp();
};

export const pressElement = (name, role = 'button') =>
  pressAndSettle(screen.getByRole(role, { name }));

export const pressInSheet = name =>
  pressAndSettle(
    within(screen.getByTestId('sheet')).getByRole('button', { name }),
  );

export const enterText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp(0);
};
