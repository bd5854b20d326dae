import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createAddress,
  createUploadedPhoto,
  MAP_URL,
} from '../../test/records';
import {
  answerDialog,
  findAncestor,
  getButton,
  pressButton,
  queryButton,
  renderApp,
  renderHomeEditor,
  runAndSettle,
  typeText,
} from '../support/renderApp';

const HOME = { addresses: [createAddress()] };
const getAddresses = phone => phone.getStoredState().addressBook.addresses;
const getAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([text]) => text,
  );

async function renderFilledEditor() {
  const phone = await renderApp();
  await pressButton('Add address');
  await typeText('Label', ' Home ');
  await typeText('Villa or apartment number', 'Villa 12');
  return phone;
}

test('Save stores the cleaned fields', async () => {
  const phone = await renderFilledEditor();
  await typeText('Map link', `Dropped pin ${MAP_URL}`);
  await pressButton('Save');

  expect(getAddresses(phone)).toMatchObject([
    { label: 'Home', area: null, mapUrl: MAP_URL },
  ]);
});

test('Save returns to the list, which shows the change', async () => {
  await renderHomeEditor(HOME);
  await typeText('Villa or apartment number', 'Villa 14');
  await pressButton('Save');

  expect(getButton('Home, Villa 14')).toBeOnTheScreen();
});

test('a double tap on Save writes once', async () => {
  const phone = await renderFilledEditor();
  phone.services.storage.write.mockClear();
  const button = getButton('Save');

  await fireEvent.press(button);
  await fireEvent.press(button);
  await runAndSettle();

  expect(phone.services.storage.write).toHaveBeenCalledTimes(1);
});

test('a save is announced', async () => {
  await renderFilledEditor();
  await pressButton('Save');

  expect(getAnnouncements()).toContain('Address saved');
});

test.each([
  ['Label', '', 'Enter a label, such as Home'],
  ['Villa or apartment number', ' ', 'Enter your villa or apartment number'],
  ['Area or city', 'a'.repeat(61), 'Use 60 characters or fewer'],
  ['Map link', 'hello', 'Paste a map share link'],
  ['Map link', 'https://share.google/Zq7Test', /Google Maps app/],
])(
  'an invalid "%s" shows its error and is not saved (case %#)',
  async (label, text, expectedError) => {
    const phone = await renderHomeEditor(HOME);
    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError, {
      exact: false,
    });
    expect(getAddresses(phone)).toEqual(HOME.addresses);
  },
);

test('an error is announced', async () => {
  await renderHomeEditor(HOME);
  await typeText('Map link', 'hello');
  await pressButton('Save');

  expect(getAnnouncements()).toContain('Paste a map share link');
});

test('an error clears once the field is corrected', async () => {
  await renderHomeEditor(HOME);
  await typeText('Map link', 'hello');
  await pressButton('Save');
  await typeText('Map link', MAP_URL);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('text pasted past the limit is kept and counted', async () => {
  await renderHomeEditor(HOME);
  await typeText('Note', 'a'.repeat(310));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(310));
  expect(
    screen.getByText('310/300', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a failed save is shown, and keeps what was typed', async () => {
  const phone = await renderFilledEditor();
  phone.isStorageFull = true;
  await pressButton('Save');

  expect(phone.dialog.title).toBe('That wasn’t saved');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue(' Home ');
});

test('closing without changes does not ask', async () => {
  await renderHomeEditor(HOME);
  await pressButton('Close');

  expect(queryButton('Save')).toBeNull();
});

test.each([
  ['Keep editing', true],
  ['Discard', false],
])(
  'after closing with changes, "%s" leaves the editor open: %s',
  async (answer, isOpen) => {
    const phone = await renderFilledEditor();
    await pressButton('Close');
    await answerDialog(phone, answer);

    expect(queryButton('Save') !== null).toBe(isOpen);
  },
);

test('a new address has no Delete button', async () => {
  await renderFilledEditor();

  expect(queryButton('Delete')).toBeNull();
});

test.each([
  ['Cancel', 1],
  ['Delete', 0],
])(
  'answering "%s" to Delete leaves %i addresses',
  async (answer, expectedCount) => {
    const phone = await renderHomeEditor(HOME);
    await pressButton('Delete');
    await answerDialog(phone, answer);

    expect(getAddresses(phone)).toHaveLength(expectedCount);
  },
);

test('typing writes nothing', async () => {
  const { services } = await renderHomeEditor(HOME);
  jest.clearAllMocks();
  await typeText('Note', 'Ring');
  await runAndSettle();

  expect(services.storage.write).not.toHaveBeenCalled();
  expect(services.keyboard.writeSnapshot).not.toHaveBeenCalled();
});

test('typing renders no card', async () => {
  // A card asks for its thumbnail's URI on each render.
  const { services } = await renderHomeEditor({
    addresses: [
      createAddress(),
      createAddress({ id: 'office', label: 'Office' }),
    ],
    photos: [createUploadedPhoto('door', { addressId: 'office' })],
  });
  expect(services.photoFiles.getDisplayUri).toHaveBeenCalled();
  jest.clearAllMocks();
  await typeText('Note', 'Ring');

  expect(services.photoFiles.getDisplayUri).not.toHaveBeenCalled();
});

test("VoiceOver's back gesture asks before discarding changes", async () => {
  const phone = await renderFilledEditor();
  await fireEvent(
    findAncestor(getButton('Save'), 'onAccessibilityEscape'),
    'accessibilityEscape',
  );

  expect(phone.dialog.title).toBe('Discard your changes?');
});
