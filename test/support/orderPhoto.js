import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const background = 'white';
const fontfile = fileURLToPath(
  import.meta
    .resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
);

/** A JPEG of a note that lies at an `angle`. */
export async function orderPhoto(lines, angle = 0) {
  const text = {
    text: lines.join('\n'),
    font: 'Noto Sans SC 40',
    fontfile,
    spacing: 24,
    rgba: true,
  };
  const note = await sharp({ text })
    .flatten({ background })
    .extend({ top: 80, bottom: 80, left: 80, right: 80, background })
    .png()
    .toBuffer();
  return sharp(note).rotate(angle, { background }).jpeg().toBuffer();
}
