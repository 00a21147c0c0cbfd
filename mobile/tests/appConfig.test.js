import { spawnSync } from 'node:child_process';
import path from 'node:path';

function runExpoConfig(apiUrl) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.dirname(__dirname),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

it.each(['', 'http://api.pastwise.example'])(
  'rejects a release build with the address %j',
  (apiUrl) => {
    const { status, stderr } = runExpoConfig(apiUrl);

    expect(status).toBe(1);
    expect(stderr).toContain("EXPO_PUBLIC_API_URL must be the server's https:// address");
  },
);

describe('the generated native configuration', () => {
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const { android, ios } = JSON.parse(runExpoConfig('https://api.pastwise.example').stdout)
      ._internal.modResults;
    manifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  });

  it.each(['android:allowBackup', 'android:usesCleartextTraffic'])('disables %s', (attribute) => {
    expect(manifest.application[0].$[attribute]).toBe('false');
  });

  it.each(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO'])(
    'removes the %s permission',
    (name) => {
      expect(manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
      });
    },
  );

  it('allows only HTTPS on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])('explains %s', (key) => {
    expect(infoPlist[key]).toMatch(/^Pastwise uses/);
  });
});
