import sharp from 'sharp';
import { Refusal, invalid } from '../http/refusals.js';

const MAX_MEGABYTES = 15;
const MAX_MEGAPIXELS = 50;
const FORMATS = ['jpeg', 'png', 'webp'];

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

const tooLarge = limit =>
  new Refusal(413, 'too_large', `A photo may have at most ${limit}.`, {
    field: 'photo',
  });
const unreadable = () =>
  invalid(
    'photo',
    'That file could not be read as a photo. Send a JPEG, PNG or WebP.',
  );

async function bytesOf(request) {
  try {
    const part = await request.file({
      limits: { files: 1, fields: 5, fileSize: MAX_MEGABYTES * 1024 * 1024 },
    });
    return await part.toBuffer();
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? tooLarge(`${MAX_MEGABYTES} MB`)
      : invalid('photo', 'Attach one photo.');
  }
}

/** Reads a request's multipart photo, and answers what `convert` makes of it as an upright sharp image. */
export async function readUploadedPhoto(request, convert) {
  const bytes = await bytesOf(request);
  try {
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
    const { format, width, height } = await image.metadata();
    if (!FORMATS.includes(format)) throw unreadable();
    if (width * height > MAX_MEGAPIXELS * 1e6)
      throw tooLarge(`${MAX_MEGAPIXELS} megapixels`);
    return await convert(image);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
