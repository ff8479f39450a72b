// The audit runs these inside the page, so each stands on its own.

/** Waits until nothing has moved or been loading for a moment. */
export const untilStill = () =>
  new Promise(resolve => {
    const STILL_MS = 200;
    const LONGEST_MS = 4000;
    const began = performance.now();
    let changed = began;
    const observer = new MutationObserver(() => (changed = performance.now()));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    requestAnimationFrame(function check(now) {
      const spinners = document.querySelectorAll('[role=progressbar]');
      if ([...spinners].some(each => each.checkVisibility())) changed = now;
      if (now - changed < STILL_MS && now - began < LONGEST_MS)
        requestAnimationFrame(check);
      else resolve(observer.disconnect());
    });
  });

/** The route, and the topmost dialog or else the chosen tab: "Documents-Sale". */
export function nameOfView() {
  const last = selector =>
    [...document.querySelectorAll(selector)].findLast(element =>
      element.checkVisibility(),
    );
  const detail =
    last('[aria-modal]')?.ariaLabel ??
    last('[role=tab][aria-selected=true]')?.textContent ??
    '';
  const route = document.title.split(' ').at(-1);
  return [route, ...(detail.match(/\b[A-Z]?[a-z]+\b/g) ?? [])].join('-');
}

/** Text that is cut off or spills out, and controls too small for a thumb. */
export function layoutFaults() {
  const TOUCH = 44;
  const SLACK = 1;
  const CONTROLS =
    'input:not([role=switch], .typed-line), textarea, a, ' +
    '[role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      each => each.checkVisibility() && !each.closest('[aria-hidden=true]'),
    );
  const nameOf = element =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`;

  function spillsOut(text) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const inner = range.getBoundingClientRect();
    for (let box = text; box; box = box.parentElement) {
      const { overflowX, textOverflow, display } = getComputedStyle(box);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
      const { left, right } = box.getBoundingClientRect();
      const fits =
        inner.left >= left - SLACK && inner.right <= right + 4 * SLACK;
      if (!fits && display !== 'contents') return true;
    }
    return false;
  }

  function breaksAFigure({ firstChild: text }) {
    return [...(text.data ?? '').matchAll(/\d[\d,]*\.\d\d\b/g)].some(figure => {
      const range = document.createRange();
      range.setStart(text, figure.index);
      range.setEnd(text, figure.index + figure[0].length);
      return range.getClientRects().length > 1;
    });
  }

  function isSmall(control) {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < TOUCH - SLACK / 2;
  }

  const texts = shown('[dir=auto]').filter(
    each => each.textContent && !each.matches('textarea'),
  );
  return [
    ...texts.filter(spillsOut).map(each => `${nameOf(each)} does not fit`),
    ...texts.filter(breaksAFigure).map(each => `${nameOf(each)} breaks in two`),
    ...shown(CONTROLS)
      .filter(isSmall)
      .map(each => `${nameOf(each)} is under ${TOUCH} px`),
  ];
}
