// With AUDIT=1, each screen, tab, sheet and dialog that a journey reaches is checked
// on a small and a large phone, and its pictures are kept in build/audit/.
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import axe from 'axe-core';
import { layoutFaults, nameOfView, untilStill } from './inPage.js';

const FOLDER = 'build/audit';
const PHONES = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];
const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

export const isAuditing = Boolean(process.env.AUDIT);

async function accessFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    runOnly => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    STANDARDS,
  );
  return violations.flatMap(({ help, nodes }) =>
    nodes.map(({ html }) => `${help}: ${html.replace(/ class=".*?"/g, '')}`),
  );
}

/** Answers the faults of what the page shows, unless the journeys of that `file` have shown it before. */
export async function auditView(page, file) {
  await page.evaluate(untilStill);
  const view = await page.evaluate(nameOfView);
  const pictureAt = ({ width }) =>
    `${FOLDER}/${view}.${basename(file, '.spec.js')}.${width}.png`;
  if (existsSync(pictureAt(PHONES[0]))) return [];

  const faults = [];
  const usual = page.viewportSize();
  for (const phone of PHONES) {
    await page.setViewportSize(phone);
    await page.evaluate(untilStill);
    await page.screenshot({ path: pictureAt(phone) });
    const found = [
      ...(await page.evaluate(layoutFaults)),
      ...(await accessFaults(page)),
    ];
    faults.push(...found.map(fault => `${view} at ${phone.width}: ${fault}`));
  }
  await page.setViewportSize(usual);
  await page.evaluate(untilStill);
  return [...new Set(faults)];
}

const screensOf = index =>
  existsSync(index)
    ? readFileSync(index, 'utf8').match(/\w+(?=: \w+Screen\b)/g)
    : [];

function reportUnreached() {
  const reached = readdirSync(FOLDER).map(name => name.match(/^\w+/)[0]);
  const unreached = readdirSync('src/screens')
    .flatMap(area => screensOf(`src/screens/${area}/index.js`))
    .filter(screen => !reached.includes(screen));
  console.log(`Screens not reached: ${unreached.join(', ') || 'none'}`);
}

/** Clears the last audit's pictures. Answers how to end this one. */
export function beginAudit() {
  rmSync(FOLDER, { recursive: true, force: true });
  return reportUnreached;
}
