import { execFileSync } from 'node:child_process';

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  env: { ...process.env, EXPO_OFFLINE: '1' },
  stdio: 'pipe',
});
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

function androidPermissions({ blocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === blocked)
    .map(({ $ }) => $['android:name'].split('.').pop())
    .sort();
}

test('Android is asked for the camera, the network and vibration', () => {
  expect(androidPermissions({ blocked: false })).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('no library can bring in the microphone, storage, push or the advertising id', () => {
  expect(androidPermissions({ blocked: true })).toEqual(
    expect.arrayContaining([
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECEIVE',
      'AD_ID',
    ]),
  );
});

test('iOS is asked for the camera and photos, in our own words', () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: 'Tarazu uses the camera to scan barcodes and photograph products.',
    NSPhotoLibraryUsageDescription: "Tarazu uses the photo you choose as a product's picture.",
  });
});

test('iOS is not entitled to push notifications', () => {
  expect(ios.entitlements).toEqual({});
});

test('a barcode gun waking does not restart the Android activity', () => {
  const [{ $: activity }] = manifest.application[0].activity;
  expect(activity['android:configChanges'].split('|')).toContain('navigation');
});
