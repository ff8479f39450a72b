// Runs in a worker thread: a search through a large photo would stall every other request.
import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const MAX_CODES = 50;

// Without the binary, the library downloads it.
const wasmBinary = await readFile(
  new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
);
prepareZXingModule({ overrides: { wasmBinary } });

export default async function decode(imageFile) {
  const symbols = await readBarcodes(imageFile, {
    maxNumberOfSymbols: MAX_CODES,
    // With the default of two, a slanted EAN is sometimes read as another number.
    minLineCount: 4,
    textMode: 'Plain',
  });
  return symbols.map(symbol => symbol.text);
}
