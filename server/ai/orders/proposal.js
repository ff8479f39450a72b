import { invalid } from '../../http/refusals.js';
import { readUploadedPhoto } from '../../photos/upload.js';
import { currentCatalogue } from './catalogues.js';
import { linesIn } from './lines.js';
import { pixelsOf, readText } from './photo/reader.js';
import { withRemembered } from './wordings.js';

async function textOfPhoto(request) {
  const text = await readText(await readUploadedPhoto(request, pixelsOf));
  if (!text.trim())
    throw invalid(
      'photo',
      'No writing could be read in that photo. Try again, closer and in good light.',
    );
  return text;
}

function textOfBody({ body }) {
  if (Boolean(body?.text) === Boolean(body?.transcript))
    throw invalid('text', 'Send one of text, transcript and photo.');
  return body.text ?? body.transcript;
}

export async function proposeOrder(context, request) {
  const text = request.isMultipart()
    ? await textOfPhoto(request)
    : textOfBody(request);
  const catalogue = await currentCatalogue(context);
  const lines = await linesIn(text, catalogue);
  return { text, lines: await withRemembered(context, lines, catalogue) };
}
