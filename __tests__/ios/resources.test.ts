import path from 'node:path';
import sharp from 'sharp';
import {
  findCaptures,
  listFiles,
  readPlist,
  readSwiftSources,
  readText,
  resolvePath,
  targetNames,
} from './files';
import { expandSettings } from './xcodeProject';

const appInfo = readPlist('Doorkey/Info.plist');
const catalogDirectory = 'Doorkey/Images.xcassets';

/** Returns the keys of a .strings file, and any malformed line in full. */
function readStringKeys(file: string): string[] {
  return readText(file)
    .trim()
    .split('\n')
    .map(line => line.replace(/^"([\w.]+)" = "[^"]+";$/, '$1'))
    .sort();
}

test.each(
  targetNames
    .flatMap(listFiles)
    .filter(file => /\.(plist|entitlements|xcprivacy)$/.test(file)),
)('%s parses', file => {
  expect(Object.keys(readPlist(file))).not.toEqual([]);
});

describe.each(targetNames)('%s', targetName => {
  const info = readPlist(`${targetName}/Info.plist`);

  test('is entitled to the app group that it opens', () => {
    expect(info.DoorkeyAppGroupID).toBe('$(DOORKEY_APP_GROUP_ID)');
    expect(readPlist(`${targetName}/${targetName}.entitlements`)).toEqual({
      'com.apple.security.application-groups': [info.DoorkeyAppGroupID],
    });
  });

  test('takes its version from Doorkey.xcconfig', () => {
    expect(info).toMatchObject({
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    });
  });

  test('declares the class that its Info.plist names', () => {
    const [className] = findCaptures(
      readText(`${targetName}/Info.plist`),
      /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
    );

    expect(readSwiftSources(targetName)).toContain(`class ${className}:`);
  });
});

describe('the app', () => {
  test('has a value for each Info.plist key that AppConfiguration reads', () => {
    const keys = findCaptures(
      readSwiftSources('Shared/Sources/AppCore'),
      /getValue\("(\w+)"\)/g,
    );

    expect(keys).not.toEqual([]);
    expect(
      keys.filter(key => !expandSettings(String(appInfo[key] ?? ''))),
    ).toEqual([]);
  });

  test('lacks the key that moves the MMKV store into the app group', () => {
    expect(appInfo).not.toHaveProperty('AppGroupIdentifier');
  });

  test('starts the component that app.json names', () => {
    const { name } = JSON.parse(readText('../app.json'));

    expect(readText('Doorkey/SceneDelegate.swift')).toContain(
      `withModuleName: "${name}"`,
    );
  });

  test('registers the fonts that the Ionicons pod copies', () => {
    const fonts = listFiles(
      '../node_modules/@react-native-vector-icons/ionicons/fonts',
    );

    expect(appInfo.UIAppFonts).toEqual(fonts.map(file => path.basename(file)));
  });

  test('has the assets of its launch screen', () => {
    const launchScreen = appInfo.UILaunchScreen as Record<string, string>;

    expect(listFiles(catalogDirectory)).toEqual(
      expect.arrayContaining([
        `${catalogDirectory}/${launchScreen.UIColorName}.colorset/Contents.json`,
        `${catalogDirectory}/${launchScreen.UIImageName}.imageset/Contents.json`,
      ]),
    );
  });

  test('has exactly the images that its asset catalog lists', () => {
    const files = listFiles(catalogDirectory);
    const listedImages = files
      .filter(file => file.endsWith('Contents.json'))
      .flatMap(file =>
        findCaptures(readText(file), /"filename" ?: "(.*)"/g).map(name =>
          path.join(path.dirname(file), name),
        ),
      );

    expect(listedImages.sort()).toEqual(
      files.filter(file => file.endsWith('.png')).sort(),
    );
  });

  test('has an opaque 1024 px icon', async () => {
    const icon = sharp(
      resolvePath(`${catalogDirectory}/AppIcon.appiconset/AppIcon.png`),
    );

    expect(await icon.metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

test('the keyboard is a keyboard extension that can request full access', () => {
  expect(readPlist('DoorkeyKeyboard/Info.plist').NSExtension).toMatchObject({
    NSExtensionPointIdentifier: 'com.apple.keyboard-service',
    NSExtensionAttributes: { IsASCIICapable: false, RequestsOpenAccess: true },
  });
});

describe.each(['en', 'ar'])('the %s localization', language => {
  test('has each usage description of the app', () => {
    expect(
      readStringKeys(`Doorkey/${language}.lproj/InfoPlist.strings`),
    ).toEqual(
      Object.keys(appInfo)
        .filter(key => key.endsWith('UsageDescription'))
        .sort(),
    );
  });

  test('has exactly the strings that the keyboard uses', () => {
    const keys = findCaptures(
      readSwiftSources('DoorkeyKeyboard'),
      /String\(localized: "(.*?)"/g,
    );

    expect(
      readStringKeys(`DoorkeyKeyboard/${language}.lproj/Localizable.strings`),
    ).toEqual(keys.sort());
  });
});

test('the keyboard reads the file that the app writes', () => {
  const [fileName] = findCaptures(
    readText('Shared/Sources/KeyboardCore/Snapshot.swift'),
    /fileName = "(.*)"/g,
  );

  expect(readText('../src/native/keyboard.ts')).toContain(`'${fileName}'`);
});
