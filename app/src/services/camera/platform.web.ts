import { prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import { t } from 'i18next';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';
import { toast } from '../../stores/toast';

/** A page cannot open the browser's settings, so it says where they are. */
export const openCameraSettings = async (): Promise<void> => toast(t('scan:camera.browserSettings'));

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

const RETRY_MS = 2000;
let retry: ReturnType<typeof setTimeout> | undefined;

/** Left alone, the decoder would load from a CDN, and not until the first frame, when the signal may be gone. */
export function prepareDecoder(): void {
  clearTimeout(retry);
  prepareZXingModule({ overrides, fireImmediately: true }).catch(() => {
    // The library keeps a load that failed, so the camera would never read again.
    retry = setTimeout(() => {
      purgeZXingModule();
      prepareDecoder();
    }, RETRY_MS);
  });
}
