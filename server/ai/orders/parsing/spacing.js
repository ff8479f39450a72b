// Puts back the spaces that a photo reader or a hurried thumb left out.
import { meaningOf, singular } from '../language/lexicon.js';

const RUN = /[a-z\d]+(?:-[a-z\d]+)*(?=( ?[台个件套部只条根])?)/gi;
const LONGEST_RUN = 60;
const LONGEST_PIECE = 20;
const COUNTED = /^(\d{1,3}(x|pcs?)|x\d{1,3})$/i;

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

export function withSpaces(line, catalogue) {
  function isKnown(piece) {
    const key = piece.toLowerCase().replaceAll('-', '');
    return (
      /[a-z]/.test(key) &&
      (meaningOf(key) || catalogue.has(key) || catalogue.has(singular(key)))
    );
  }
  const isTelling = piece =>
    /^([a-z]{4}|tvs?$|qty$)/i.test(piece) ||
    (piece.length > 4 && isKnown(piece));

  return line.replace(RUN, (run, counter) => {
    if (run.length > LONGEST_RUN || !/[a-z]/i.test(run) || isKnown(run))
      return run;
    const pieces = piecesOf(run, (piece, start, end) => {
      if (!/^\d+$/.test(piece))
        return (
          COUNTED.test(piece) || (isKnown(piece) && /..|[A-Z]/.test(piece))
        );
      const cutsNumber = /\d/.test(run.charAt(start - 1) + run.charAt(end));
      return !cutsNumber || (counter && end === run.length);
    });
    // Any word can be spelt from enough short ones.
    if (pieces.some(isTelling) && pieces.length <= run.length / 2.5 + 1)
      return pieces.join(' ');
    // In "KFR-35GW2台" the last digits count, even if the model is unknown.
    return counter ? run.replace(/(?<=[a-z]{2})\d{1,2}$/i, ' $&') : run;
  });
}
