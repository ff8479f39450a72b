import { unique } from '@nameplate/common/lists';
import { cleanCode } from '@nameplate/common/text';
import sharp from 'sharp';
import { inWorker } from '../workers.js';

const LONGEST_SIDE = 2000;
// Bars are only found within about 15° of level or upright.
const ANGLES = [0, 30, 60];

const decode = inWorker(new URL('./decoder.js', import.meta.url));

const asPng = image => image.png({ compressionLevel: 1 }).toBuffer();

/** Reduces a sharp image to what the decoder needs. */
export const asScan = image =>
  asPng(
    image
      .resize(LONGEST_SIDE, LONGEST_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .toColourspace('b-w'),
  );

/** The text of every barcode and QR code in a scan, at whatever angle it lies. */
export async function codesIn(scan) {
  const codes = [];
  for (const angle of ANGLES) {
    const turned = sharp(scan)
      .rotate(angle, { background: 'white' })
      .toColourspace('b-w');
    codes.push(...(await decode(await asPng(turned))));
  }
  return unique(codes.map(cleanCode).filter(Boolean));
}
