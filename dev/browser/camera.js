import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

import camera from '../../src/device/camera';

/** The real camera part, with its barcode decoder served from here instead of a CDN. */
export default {
  ...camera,
  async askToAllow() {
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule({ overrides: { locateFile } });
    return camera.askToAllow();
  },
};

function locateFile() {
  return Asset.fromModule(decoder).uri;
}
