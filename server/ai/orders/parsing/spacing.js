// Puts back the spaces that a photo reader or a hurried thumb left out.
import { meaningOf, singular } from '../language/lexicon.js';
import { is } from '../language/tokens.js';

const RUN = /[a-z\d]+(?:-[a-z\d]+)*(?=( ?[台个件套部只条根])?)/gi;
const LONGEST_RUN = 60;
const LONGEST_PIECE = 20;
const SHORTEST_AVERAGE = 2.5;
const COUNTED = /^(\d{1,3}(x|pcs?|PCS)|x\d{1,3})$/;

/** The fewest pieces that spell the whole run, if there are any. */
function piecesOf(run, isPiece) {
  const best = [[]];
  for (let end = 1; end <= run.length; end += 1) {
    for (
      let start = Math.max(0, end - LONGEST_PIECE);
      start < end;
      start += 1
    ) {
      const isFewer = best[start]?.length + 1 < (best[end]?.length ?? Infinity);
      if (isFewer && isPiece(run.slice(start, end), start, end))
        best[end] = [...best[start], run.slice(start, end)];
    }
  }
  return best[run.length] ?? [];
}

function isKnown(piece, catalogue) {
  const key = piece.toLowerCase().replace(/(?<=.)-(?=.)/g, '');
  return (
    /[a-z]/.test(key) &&
    (meaningOf(key) || catalogue.has(key) || catalogue.has(singular(key)))
  );
}

/** A model number can be spelt from scraps of others, so scraps and bare digits count only among words. */
function spaced(run, isCounted, catalogue) {
  const hasWords = /[a-z]{3}/.test(run);
  const pieces = piecesOf(run, (piece, start, end) => {
    if (/^\d+$/.test(piece)) {
      const cutsNumber = /\d/.test(run.charAt(start - 1) + run.charAt(end));
      return (hasWords && !cutsNumber) || (isCounted && end === run.length);
    }
    if (piece.length > 3)
      return COUNTED.test(piece) || isKnown(piece, catalogue);
    const meaning = meaningOf(piece.toLowerCase());
    return (
      COUNTED.test(piece) ||
      is(meaning, 'kind', 'brand') ||
      (hasWords && meaning && /..|[A-Z]/.test(piece))
    );
  });
  const isSound =
    pieces.some(piece => /^(\D.{3}|tv|qty)/i.test(piece)) &&
    pieces.length <= run.length / SHORTEST_AVERAGE + 1;
  return isSound && pieces.join(' ');
}

/** For a run with an unknown model in it: "2xSamsungRF23" or "KFR-50GW2台". */
function spacedByShape(run, isCounted) {
  const parted = run.replace(/^\d{1,3}x(?=[A-Z])|[a-z]{4}(?=[A-Z]{2})/g, '$& ');
  return isCounted ? parted.replace(/(?<=[a-z]{2})\d{1,2}$/i, ' $&') : parted;
}

export const withSpaces = (line, catalogue) =>
  line.replace(RUN, (run, counter) =>
    run.length > LONGEST_RUN || !/[a-z]/i.test(run) || isKnown(run, catalogue)
      ? run
      : spaced(run, counter, catalogue) || spacedByShape(run, counter),
  );
