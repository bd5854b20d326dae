import { screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createTestPhone } from '../support/createTestPhone';
import { pressButton, renderOnPhone, runAndSettle } from '../support/renderApp';

const renderFreshInstall = () =>
  renderOnPhone(Object.assign(createTestPhone(), { stateJson: null }));
const swipe = translationX =>
  runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('pager'), [
      { translationX },
      { translationX },
    ]),
  );

test('three panels lead to the empty list', async () => {
  await renderFreshInstall();

  for (const [title, button] of [
    ['Add your address', 'Next'],
    ['Turn on the keyboard', 'Next'],
    ['Tap to send', 'Start'],
  ]) {
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressButton(button);
  }
  expect(screen.getByText('No addresses yet')).toBeOnTheScreen();
});

test.each([
  [-120, 'Step 2 of 3'],
  [-20, 'Step 1 of 3'],
  [120, 'Step 1 of 3'],
])(
  'a swipe of %i points from the first panel ends at "%s"',
  async (distance, expected) => {
    await renderFreshInstall();
    await swipe(distance);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  },
);

test('onboarding is not shown on the next launch', async () => {
  const phone = await renderFreshInstall();
  await pressButton('Skip');
  await screen.unmount();

  await renderOnPhone(phone);

  expect(screen.getByText('No addresses yet')).toBeOnTheScreen();
});
