const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A gun waking up counts as a change of navigation device, which would restart the activity. */
module.exports = function withBarcodeGun(config) {
  return withAndroidManifest(config, (manifest) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    const changes = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
    activity['android:configChanges'] = [...changes].join('|');
    return manifest;
  });
};
