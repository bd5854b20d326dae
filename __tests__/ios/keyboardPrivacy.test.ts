import { findCaptures, readPlist, readSwiftSources } from './files';

const sources = ['DoorkeyKeyboard', 'Shared/Sources/KeyboardCore']
  .map(readSwiftSources)
  .join('\n');

test.each([
  [
    'uses the network',
    /URLSession|URLRequest|URLConnection|URLComponents|URL\(string:|CFNetwork|Stream\b|\bsocket\(/g,
  ],
  [
    'writes files',
    /\.write\(|FileHandle|FileWrapper|\bfopen\(|\bcreate(File|Directory)|\b(copy|move|remove|replace)Item/g,
  ],
  [
    'stores or shares data',
    /UserDefaults|CFPreferences|Pasteboard|SecItem|Ubiquitous|Archiver|CFNotificationCenter/g,
  ],
  ['logs', /\b(print|debugPrint|dump|puts|NSLog|os_log|OSLog|Logger)\(/g],
  ['opens an app', /UIApplication|extensionContext|openURL/g],
  ['calls a method by name', /NSClassFromString|Selector(FromString)?\(|dlsym/g],
])('the keyboard names no API that %s', (_, pattern) => {
  expect(sources.match(pattern)).toBeNull();
});

test('the keyboard imports only Foundation, UIKit and its own logic', () => {
  expect(new Set(findCaptures(sources, /^[@\w ]*import (.+)/gm))).toEqual(
    new Set(['Foundation', 'KeyboardCore', 'UIKit']),
  );
});

test("the keyboard's privacy manifest declares no collection or tracking", () => {
  expect(readPlist('DoorkeyKeyboard/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
