import fs from 'node:fs';
import path from 'node:path';
import {
  findCaptures,
  listFiles,
  readSwiftSources,
  readText,
  resolvePath,
  targetNames,
} from './files';
import {
  expandSettings,
  findObjectId,
  getConfigurations,
  getObject,
  getPath,
  getPhases,
  getTarget,
  listPhaseInputs,
  objects,
  projectText,
} from './xcodeProject';

const sourcePattern = /\.(swift|mm?)$/;
const buildSettingFilePattern = /(\/Info\.plist|\.entitlements)$/;

describe('the project file', () => {
  test('defines every object that it refers to', () => {
    const ids = findCaptures(projectText, /\b([0-9A-F]{24})\b/g);

    expect(new Set(ids)).toEqual(new Set(Object.keys(objects)));
  });

  test('refers only to files that exist or that a build generates', () => {
    const missingPaths = Object.keys(objects)
      .filter(id => getObject(id).sourceTree === '<group>')
      .map(getPath)
      .filter(file => !file.startsWith('Pods'))
      .filter(file => !fs.existsSync(resolvePath(file)));

    expect(missingPaths).toEqual([]);
  });

  test('bases both configurations on Doorkey.xcconfig', () => {
    const basePaths = getConfigurations(
      getObject(findObjectId('PBXProject')),
    ).map(({ baseConfigurationReference = '' }) =>
      getPath(baseConfigurationReference),
    );

    expect(basePaths).toEqual(['Doorkey.xcconfig', 'Doorkey.xcconfig']);
  });

  test('overrides no setting of Doorkey.xcconfig', () => {
    const names = findCaptures(readText('Doorkey.xcconfig'), /^(\w+) *=/gm);
    const overriddenNames = Object.values(objects)
      .flatMap(object => Object.keys(object.buildSettings ?? {}))
      .filter(name => names.includes(name));

    expect(overriddenNames).toEqual([]);
  });
});

describe.each(targetNames)('the %s target', targetName => {
  const files = listFiles(targetName);

  test('compiles exactly the sources in its directory', () => {
    expect(listPhaseInputs(targetName, 'PBXSourcesBuildPhase')).toEqual(
      files.filter(file => sourcePattern.test(file)).sort(),
    );
  });

  test('copies exactly the resources in its directory', () => {
    const resources = files
      .filter(file => !sourcePattern.test(file))
      .filter(file => !buildSettingFilePattern.test(file))
      .map(file => file.replace(/(\.xcassets|\.bundle)\/.*/, '$1'));

    expect(listPhaseInputs(targetName, 'PBXResourcesBuildPhase')).toEqual(
      [...new Set(resources)].sort(),
    );
  });

  test('links exactly the package products that it imports', () => {
    const products = findCaptures(
      readText('Shared/Package.swift'),
      /\.library\(name: "(\w+)"/g,
    );
    const imports = findCaptures(readSwiftSources(targetName), /^import (\w+)/gm);
    const linkedProducts = listPhaseInputs(
      targetName,
      'PBXFrameworksBuildPhase',
    ).filter(input => input !== 'libPods-Doorkey.a');

    expect(linkedProducts).toEqual(
      products.filter(product => imports.includes(product)).sort(),
    );
  });

  test('uses its own Info.plist and entitlements', () => {
    const configuration = {
      buildSettings: {
        CODE_SIGN_ENTITLEMENTS: `${targetName}/${targetName}.entitlements`,
        INFOPLIST_FILE: `${targetName}/Info.plist`,
      },
    };

    expect(getConfigurations(getTarget(targetName))).toMatchObject([
      configuration,
      configuration,
    ]);
  });
});

describe('the keyboard extension', () => {
  test('is built before the app', () => {
    const dependencyNames = getTarget('Doorkey').dependencies?.map(
      id => getObject(getObject(id).target).name,
    );

    expect(dependencyNames).toEqual(['DoorkeyKeyboard']);
  });

  test("is embedded in the app's PlugIns directory", () => {
    const plugInsDirectorySpec = 13;

    expect(getPhases('Doorkey', 'PBXCopyFilesBuildPhase')).toMatchObject([
      { dstSubfolderSpec: plugInsDirectorySpec },
    ]);
    expect(listPhaseInputs('Doorkey', 'PBXCopyFilesBuildPhase')).toEqual([
      'DoorkeyKeyboard.appex',
    ]);
  });

  test("has a bundle id that extends the app's", () => {
    const [appIds, keyboardIds] = targetNames.map(targetName =>
      getConfigurations(getTarget(targetName)).map(({ buildSettings }) =>
        expandSettings(String(buildSettings?.PRODUCT_BUNDLE_IDENTIFIER)),
      ),
    );

    expect(keyboardIds).toEqual(appIds?.map(id => `${id}.keyboard`));
  });
});

describe('the shared scheme', () => {
  const scheme = readText(
    'Doorkey.xcodeproj/xcshareddata/xcschemes/Doorkey.xcscheme',
  );

  test('refers only to the app target', () => {
    const ids = findCaptures(scheme, /BlueprintIdentifier = "(\w+)"/g);

    expect([...new Set(ids)]).toEqual([
      findObjectId('PBXNativeTarget', 'Doorkey'),
    ]);
  });

  test('selects a StoreKit configuration with both plans in one group', () => {
    const [file = ''] = findCaptures(scheme, /identifier = "(.*\.storekit)"/g);
    const { subscriptionGroups } = JSON.parse(
      readText(path.join('Doorkey.xcworkspace', file)),
    );

    expect(subscriptionGroups).toMatchObject([
      {
        subscriptions: [
          {
            productID: expandSettings('$(DOORKEY_MONTHLY_PRODUCT_ID)'),
            recurringSubscriptionPeriod: 'P1M',
          },
          {
            productID: expandSettings('$(DOORKEY_YEARLY_PRODUCT_ID)'),
            recurringSubscriptionPeriod: 'P1Y',
          },
        ],
      },
    ]);
  });
});
