import '../support/mockNativeLibraries';
import NetInfo from '@react-native-community/netinfo';
import { ActionSheetIOS, Alert, AppState, Linking, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { dialogs } from '../../src/native/dialogs';
import { createNetworkService } from '../../src/native/network';
import { createSystemService } from '../../src/native/system';

const system = createSystemService('1.2.3');
const changeAppState = state =>
  AppState.addEventListener.mock.lastCall[1](state);

test("NetInfo's reachability requests are off before any subscription", () => {
  createNetworkService(system);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is online: %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkService(system).onStatusChange(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the network status is refreshed on foreground', () => {
  createNetworkService(system).onStatusChange(() => {});
  changeAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});

test('only the active app state is a return to the foreground', () => {
  const listener = jest.fn();
  system.onForeground(listener);
  ['inactive', 'background', 'active'].forEach(changeAppState);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("the language tags keep the user's order", () => {
  expect(system.getLanguageTags()).toEqual(['en-AE', 'ar-AE']);
});

test('sharing passes the text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await system.shareText('Home: Villa 12');

  expect(share).toHaveBeenCalledWith({ message: 'Home: Villa 12' });
});

test('the app settings open through Linking', () => {
  system.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the haptic tap is a light impact', () => {
  system.playHapticTap();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});

test('an alert keeps the style and handler of each action', () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const onPress = jest.fn();
  dialogs.showAlert({
    title: 'Delete?',
    message: 'Links stop.',
    actions: [{ label: 'Delete', style: 'destructive', onPress }],
  });

  expect(alert).toHaveBeenCalledWith('Delete?', 'Links stop.', [
    { text: 'Delete', style: 'destructive', onPress },
  ]);
});

test('an action sheet runs the chosen action', () => {
  const showSheet = jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation((_options, choose) => choose(0));
  const onPress = jest.fn();
  dialogs.showActionSheet({
    title: 'Add photo',
    actions: [
      { label: 'Take photo', onPress },
      { label: 'Cancel', style: 'cancel' },
    ],
  });

  expect(showSheet.mock.lastCall[0]).toMatchObject({
    options: ['Take photo', 'Cancel'],
    cancelButtonIndex: 1,
  });
  expect(onPress).toHaveBeenCalled();
});
