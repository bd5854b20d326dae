import fs from 'node:fs';
import {
  findCaptures,
  listFiles,
  readText,
  resolvePath,
  runReactNative,
} from './files';

const autolinkingTimeout = 120_000;

interface Configuration {
  project: { ios: { sourceDir: string } };
  dependencies: Record<string, { platforms: { ios: unknown } }>;
}

let configuration: Configuration;

beforeAll(() => {
  configuration = JSON.parse(runReactNative('config', '--platform=ios'));
}, autolinkingTimeout);

/** Every installed package that has a podspec, direct dependency or not. */
function listNativePackages(): string[] {
  const { packages } = JSON.parse(readText('../package-lock.json'));
  return Object.keys(packages)
    .filter(directory => directory.startsWith('node_modules/'))
    .filter(directory => directory !== 'node_modules/react-native')
    .filter(directory => fs.existsSync(resolvePath(`../${directory}`)))
    .filter(directory =>
      fs
        .readdirSync(resolvePath(`../${directory}`))
        .some(name => name.endsWith('.podspec')),
    )
    .map(directory => directory.replace('node_modules/', ''));
}

function findApiCategories(manifestPath: string): string[] {
  return findCaptures(
    readText(manifestPath),
    /NSPrivacyAccessedAPICategory(\w+)/g,
  );
}

test('autolinking finds the iOS project', () => {
  expect(configuration.project.ios.sourceDir).toBe(resolvePath('.'));
});

test('autolinking lists every native dependency', () => {
  const linkedPackages = Object.entries(configuration.dependencies)
    .filter(([, dependency]) => dependency.platforms.ios)
    .map(([name]) => name);

  expect(linkedPackages.sort()).toEqual(listNativePackages().sort());
});

test("the app's privacy manifest covers the API categories of its pods", () => {
  const podCategories = listNativePackages()
    .flatMap(name => listFiles(`../node_modules/${name}`))
    .filter(file => file.endsWith('.xcprivacy'))
    .flatMap(findApiCategories);

  expect(podCategories).not.toEqual([]);
  expect(findApiCategories('Doorkey/PrivacyInfo.xcprivacy')).toEqual(
    expect.arrayContaining(podCategories),
  );
});

test.each(['react-native-image-resizer.podspec', 'ios/ImageResizer.mm'])(
  "the resizer's %s is patched",
  file => {
    expect(
      readText(`../node_modules/@bam.tech/react-native-image-resizer/${file}`),
    ).not.toMatch(/React-Codegen|AssetsLibrary/);
  },
);
