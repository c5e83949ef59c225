import { Asset } from 'expo-asset';
import readerAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera would otherwise download its barcode reader from a CDN. */
export async function prepareBarcodeReader(): Promise<void> {
  // Imported on demand, because the module needs browser globals that a device lacks.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerAsset).uri } });
}
