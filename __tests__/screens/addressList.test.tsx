import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  createAddress,
  createAddresses,
  createPendingPhoto,
  createUploadedPhoto,
} from '../../test/records';
import { createTestPhone } from '../support/createTestPhone';
import {
  findAncestor,
  getButton,
  pressButton,
  renderApp,
  renderOnPhone,
  runAndSettle,
} from '../support/renderApp';

const ROW_HEIGHT = 100;
const getLabels = phone => phone.getKeys().map(key => key.label);

async function dragFirstRow(distance, finalState) {
  for (const handle of screen.getAllByRole('button', { name: /^Reorder/ })) {
    await fireEvent(findAncestor(handle, 'onLayout'), 'layout', {
      nativeEvent: { layout: { y: 0, height: ROW_HEIGHT } },
    });
  }
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('drag-address-1'), [
      { state: State.BEGAN, absoluteY: 200 },
      { state: State.ACTIVE, absoluteY: 200 },
      { state: State.ACTIVE, absoluteY: 200 + distance },
      { state: finalState, absoluteY: 200 + distance },
    ]),
  );
}

test('a card says when a photo is not yet shared', async () => {
  await renderApp({
    addresses: [createAddress()],
    photos: [
      createPendingPhoto('door', {
        uploadState: 'failed',
        uploadError: 'refused',
      }),
    ],
  });

  expect(screen.getByText('Photo not yet shared')).toBeOnTheScreen();
});

test("the share button passes on the key's message", async () => {
  const phone = await renderApp({
    addresses: [createAddress()],
    photos: [createUploadedPhoto('door')],
  });
  await pressButton('Share Home');

  expect(phone.services.system.shareText).toHaveBeenCalledWith(
    'Home: Villa 12\nDoor: https://s.example/p/door',
  );
});

test('dragging a handle past one row swaps the two', async () => {
  const phone = await renderApp({ addresses: createAddresses(3) });
  await dragFirstRow(ROW_HEIGHT, State.END);

  expect(getLabels(phone)).toEqual(['Address 2', 'Address 1', 'Address 3']);
});

test('a drag gives a haptic tap at its start and at each new position', async () => {
  const phone = await renderApp({ addresses: createAddresses(3) });
  await dragFirstRow(ROW_HEIGHT, State.END);

  expect(phone.services.system.playHapticTap).toHaveBeenCalledTimes(2);
});

test('a cancelled drag keeps the order', async () => {
  const phone = await renderApp({ addresses: createAddresses(2) });
  await dragFirstRow(ROW_HEIGHT, State.CANCELLED);

  expect(getLabels(phone)).toEqual(['Address 1', 'Address 2']);
});

test.each([
  ['moveUp', ['Address 2', 'Address 1', 'Address 3']],
  ['moveDown', ['Address 1', 'Address 3', 'Address 2']],
])(
  'the VoiceOver action %s moves a card',
  async (actionName, expectedLabels) => {
    const phone = await renderApp({ addresses: createAddresses(3) });
    await fireEvent(getButton(/^Address 2, /), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await runAndSettle();

    expect(getLabels(phone)).toEqual(expectedLabels);
  },
);

test('the first card offers no "Move up"', async () => {
  await renderApp({ addresses: createAddresses(2) });

  expect(getButton(/^Address 1, /)).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});

describe('when the snapshot cannot be written', () => {
  let phone;

  beforeEach(async () => {
    phone = createTestPhone({
      addresses: [createAddress()],
      settings: { keyboardDetectedActive: true },
    });
    phone.services.keyboard.writeSnapshot.mockRejectedValueOnce(
      new Error('No space'),
    );
    await renderOnPhone(phone);
  });

  test('a banner says so', () => {
    expect(screen.getByText('Your keyboard wasn’t updated')).toBeOnTheScreen();
  });

  test('tapping the banner writes it again', async () => {
    await pressButton(/^Your keyboard wasn’t updated/);

    expect(getLabels(phone)).toEqual(['Home']);
    expect(screen.queryByText('Your keyboard wasn’t updated')).toBeNull();
  });
});
