import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  findCaptures,
  readSwiftSources,
  readText,
  runReactNative,
} from './files';

const codegenTimeout = 120_000;
const { codegenConfig } = JSON.parse(readText('../package.json'));
const providers: Record<string, string> = codegenConfig.ios.modulesProvider;

let outputDirectory: string;
let header: string;

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'doorkey-codegen-'));
  runReactNative('codegen', '--platform=ios', `--outputPath=${outputDirectory}`);
  header = readText(
    `${outputDirectory}/build/generated/ios/ReactCodegen/DoorkeySpecs/DoorkeySpecs.h`,
  );
}, codegenTimeout);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

/** Returns the instance method signatures in Objective-C `source`. */
function findSignatures(source: string): string[] {
  return findCaptures(source, /^- ([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

function findDeclaration(opening: string): string {
  const [declaration = ''] = findCaptures(
    header,
    new RegExp(`${opening} (.*?)@end`, 'gs'),
  );
  return declaration;
}

test('each spec has a provider', () => {
  expect(findCaptures(header, /@protocol (\w+)Spec /g).sort()).toEqual(
    Object.keys(providers).sort(),
  );
});

describe.each(Object.entries(providers))('%s', (moduleName, className) => {
  const source = readText(`Doorkey/Modules/${className}.mm`);

  test('is declared with the names that codegen emits', () => {
    expect(source).toContain(
      `@interface ${className} : ${moduleName}SpecBase <${moduleName}Spec>`,
    );
    expect(source).toContain(`return @"${moduleName}";`);
    expect(source).toContain(`<facebook::react::${moduleName}SpecJSI>(params)`);
  });

  test('implements each method of its protocol with the same signature', () => {
    const expectedSignatures = findSignatures(
      findDeclaration(`@protocol ${moduleName}Spec`),
    );

    expect(expectedSignatures).not.toEqual([]);
    expect(findSignatures(source)).toEqual(
      expect.arrayContaining(expectedSignatures),
    );
  });

  test('emits exactly the events of its spec', () => {
    const baseClass = findDeclaration(`@interface ${moduleName}SpecBase`);

    expect(findCaptures(source, /\[self (emit\w+)/g)).toEqual(
      findCaptures(baseClass, /\)(emit\w+)/g),
    );
  });

  test('sends exactly the selectors that its Swift bridge exports', () => {
    const bridgeName = className.replace(/Module$/, 'Bridge');
    const bridgeSource = readText(
      `Doorkey/Modules/${bridgeName.replace(/^DK/, '')}.swift`,
    );
    const sentSelectors = findCaptures(
      source,
      new RegExp(`\\[${bridgeName} (.*?)\\]`, 'gs'),
    ).map(message => message.replace(/:\w+\s*/g, ':'));

    expect(findCaptures(bridgeSource, /@objc\((.*?)\)/g)).toEqual([
      bridgeName,
      ...sentSelectors,
    ]);
  });
});

test('the Swift payloads have the fields of the specs', () => {
  const specs = Object.keys(providers)
    .map(moduleName => readText(`../${codegenConfig.jsSrcsDir}/${moduleName}.ts`))
    .join('\n');
  const swiftSources = ['AppCore', 'BillingCore']
    .map(moduleName => readSwiftSources(`Shared/Sources/${moduleName}`))
    .join('\n');

  expect(new Set(findCaptures(swiftSources, /"(\w+)"(?::|\] =)/g))).toEqual(
    new Set(findCaptures(specs, /^ {2}(\w+)\??: /gm)),
  );
});
