import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createTestPhone } from './createTestPhone';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 54, bottom: 34, left: 0, right: 0 },
};
const TRANSITION_MS = 1000;

/** Runs `action`, then lets promises and screen transitions finish. */
export async function runAndSettle(action = () => {}) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
}

export async function renderOnPhone(phone) {
  await render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={phone.services} />
    </SafeAreaProvider>,
  );
  await runAndSettle();
  return phone;
}

export const renderApp = options => renderOnPhone(createTestPhone(options));

export const getButton = name => screen.getByRole('button', { name });
export const queryButton = name => screen.queryByRole('button', { name });

export function findAncestor(element, propName) {
  return element.props[propName]
    ? element
    : findAncestor(element.parent, propName);
}

export async function pressButton(name) {
  await userEvent.press(getButton(name));
  await runAndSettle();
}

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export async function toggleSwitch(name, isOn) {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await runAndSettle();
}

export function answerDialog(phone, label) {
  const action = phone.dialog.actions.find(
    candidate => candidate.label === label,
  );
  phone.dialog = null;
  return runAndSettle(() => action.onPress?.());
}

/** Starts the app and opens the editor of the address labelled "Home". */
export async function renderHomeEditor(options) {
  const phone = await renderApp(options);
  await pressButton(/^Home, /);
  return phone;
}

export async function addGalleryPhoto(phone) {
  await pressButton('Add photo');
  await answerDialog(phone, 'Choose from gallery');
}
