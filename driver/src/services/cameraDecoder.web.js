import { prepareZXingModule } from 'barcode-detector';

/** Points the browser's barcode reader at our copy of its WebAssembly, in place of a CDN. */
export const prepareDecoder = () =>
  prepareZXingModule({ overrides: { locateFile: () => require('zxing-wasm/reader/zxing_reader.wasm') } });
