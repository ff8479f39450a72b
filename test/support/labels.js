import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const wasmBinary = await readFile(
  createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'),
);
prepareZXingModule({ overrides: { wasmBinary } });

const MARGIN = 80;
const ROW_HEIGHT = 320;

async function symbolInRow([format, text], row) {
  const { image } = await writeBarcode(text, { format, scale: 4 });
  const input = Buffer.from(await image.arrayBuffer());
  return { input, left: MARGIN, top: MARGIN + row * ROW_HEIGHT };
}

/** A JPEG of a label that lies at an `angle`. `symbols` maps each barcode format to its text. */
export async function labelPhoto(symbols, angle = 0) {
  const background = 'white';
  const label = await sharp({
    create: { width: 1000, height: 1100, channels: 3, background },
  })
    .composite(await Promise.all(Object.entries(symbols).map(symbolInRow)))
    .png()
    .toBuffer();
  return sharp(label).rotate(angle, { background }).jpeg().toBuffer();
}
