import { spawnSync } from 'node:child_process';
import { resolvePath } from './files';
import { expandSettings, getPhases } from './xcodeProject';

/** Runs the app target's build phase with the variables that Xcode sets. */
function runBuildPhase(configuration: string, url: string) {
  const phase = getPhases('Doorkey', 'PBXShellScriptBuildPhase').find(
    ({ name }) => name === 'Check photo server URL',
  );
  return spawnSync('/bin/sh', ['-c', phase?.shellScript ?? 'exit 127'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      CONFIGURATION: configuration,
      DOORKEY_PHOTO_SERVER_URL: url,
      SRCROOT: resolvePath('.'),
    },
  });
}

test('a debug build uses port 3000 of the development machine', () => {
  expect(expandSettings('$(DOORKEY_PHOTO_SERVER_URL)', 'Debug')).toMatch(
    /^http:\/\/[\w.-]+:3000$/,
  );
});

test('a debug build accepts the local server', () => {
  expect(runBuildPhase('Debug', 'http://localhost:3000').status).toBe(0);
});

test.each([
  'https://photos.doorkey.app',
  'https://doorkey.app:8443/api/',
  'https://counterexample.com',
])('a release build accepts %s', url => {
  expect(runBuildPhase('Release', url).status).toBe(0);
});

test.each([
  '',
  // What remains of a URL whose slashes start an xcconfig comment.
  'https:',
  'http://photos.doorkey.app',
  'https://photos.example.com',
  'https://EXAMPLE.org/api',
  'https://s.example',
  'https://localhost:3000',
  'https://my-mac.local:3000',
  'https://192.168.1.20',
  'https://doorkey.app extra',
])('a release build refuses "%s"', url => {
  expect(runBuildPhase('Release', url)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: .*Doorkey\.xcconfig/),
  });
});
