import '../support/mockNativeLibraries';
import { writeFile } from '@dr.pogodin/react-native-fs';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { pressButton, runAndSettle, typeText } from '../support/renderApp';

test('the app that index.js registers saves an address to the app group', async () => {
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation(() => {});
  require('../../index');
  const [moduleName, getComponent] = registerComponent.mock.lastCall;
  const PhoneApp = getComponent();
  await render(<PhoneApp />);
  await runAndSettle();

  await pressButton('Skip');
  await pressButton('Add address');
  await typeText('Label', 'Home');
  await typeText('Villa or apartment number', 'Villa 12');
  await pressButton('Save');

  expect(moduleName).toBe('Doorkey');
  expect(writeFile).toHaveBeenLastCalledWith(
    '/groups/group.test.doorkey/keyboard-snapshot.json',
    expect.stringContaining('"message":"Home: Villa 12"'),
    'utf8',
  );
});
