// The geometry of text boxes. A box's `points` start at the corner where its text
// starts, and go clockwise.

const span = (from, to) => ({ x: to.x - from.x, y: to.y - from.y });
const lengthOf = ({ x, y }) => Math.hypot(x, y);

export const widthOf = ({ points }) => lengthOf(span(points[0], points[1]));
export const heightOf = ({ points }) => lengthOf(span(points[0], points[3]));

export const upsideDown = box => ({
  ...box,
  points: [...box.points.slice(2), ...box.points.slice(0, 2)],
});

/** At least square. The recogniser would take a lone digit for a word on its side. */
export function widened(box) {
  const growth = Math.max(heightOf(box) / widthOf(box) - 1, 0) / 2;
  const along = span(box.points[0], box.points[1]);
  const points = box.points.map(({ x, y }, corner) => {
    const outwards = corner === 1 || corner === 2 ? growth : -growth;
    return { x: x + along.x * outwards, y: y + along.y * outwards };
  });
  return { ...box, points };
}

/** Joins pieces of text into lines, along whatever slant the page was held at. */
export function linesOf(pieces) {
  const along = { x: 0, y: 0 };
  for (const { box } of pieces) {
    const { x, y } = span(box.points[0], box.points[1]);
    // A long box shows the slant better than a short one.
    along.x += x * widthOf(box);
    along.y += y * widthOf(box);
  }
  const placed = pieces.map(({ text, box }) => {
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    return {
      text,
      height: heightOf(box),
      across: (x * along.x + y * along.y) / lengthOf(along),
      down: (y * along.x - x * along.y) / lengthOf(along),
    };
  });

  const lines = [];
  for (const piece of placed.sort((a, b) => a.down - b.down)) {
    const last = lines.at(-1)?.at(-1);
    const isBeside =
      last && piece.down - last.down < Math.max(piece.height, last.height) / 2;
    if (isBeside) lines.at(-1).push(piece);
    else lines.push([piece]);
  }
  return lines.map(line =>
    line
      .sort((a, b) => a.across - b.across)
      .map(piece => piece.text)
      .join('\t'),
  );
}
