/** Runs in the page, so it can use nothing from outside itself. See `layoutFaults`. */
export function inspectPage({ dense = ':not(*)', floating = ':not(*)', shortened = ':not(*)' }) {
  const ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'slider', 'menuitem'];
  const CONTROL = `a[href], button, input, textarea, ${ROLES.map((role) => `[role=${role}]`)}`;
  const AXES = [
    { from: 'left', to: 'right', overflow: 'overflowX', scroll: 'scrollLeft' },
    { from: 'top', to: 'bottom', overflow: 'overflowY', scroll: 'scrollTop' },
  ];
  const faults = new Set();
  const isDrawn = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const isOffered = (element) =>
    isDrawn(element) && !element.closest('[aria-hidden=true], [inert]');
  const ancestry = (element) => (element ? [element, ...ancestry(element.parentElement)] : []);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis.overflow]);
  const wording = (text) =>
    text
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu)
      ?.join(' ') ?? '';
  const scope =
    [...document.querySelectorAll('[role=dialog], [role=menu]')].findLast(isOffered) ??
    document.body;

  function textsIn(element) {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) texts.push(walker.currentNode);
    return texts.filter(
      (text) =>
        wording(text.data) &&
        isDrawn(text.parentElement) &&
        !text.parentElement.matches('textarea'),
    );
  }

  /** Whether `box`, drawn inside `element`, sticks out of something that no scrolling gets past. */
  function isCut(box, element, slackPx) {
    return AXES.some((axis) => {
      let inner = box;
      for (const outer of ancestry(element)) {
        const edges = outer.getBoundingClientRect();
        if (scrolls(outer, axis)) {
          if (inner[axis.from] < edges[axis.from] - outer[axis.scroll] - slackPx) return true;
          inner = edges;
        } else if (getComputedStyle(outer)[axis.overflow] !== 'visible' || outer.matches(CONTROL)) {
          const outPx = Math.max(
            edges[axis.from] - inner[axis.from],
            inner[axis.to] - edges[axis.to],
          );
          if (outPx > slackPx) return true;
        }
        if (outer.matches(floating) || outer.matches('[aria-modal=true]')) break;
      }
      return false;
    });
  }

  /** Scrolls as a user could, then sees what a tap on the control's middle would land on. */
  function isCovered(control) {
    const middle = (element, axis) => {
      const box = element.getBoundingClientRect();
      return (box[axis.from] + box[axis.to]) / 2;
    };
    const undo = [];
    for (const outer of ancestry(control.parentElement)) {
      for (const axis of AXES.filter((each) => scrolls(outer, each))) {
        const before = outer[axis.scroll];
        undo.push(() => (outer[axis.scroll] = before));
        outer[axis.scroll] += middle(control, axis) - middle(outer, axis);
      }
    }
    const hit = document.elementFromPoint(...AXES.map((axis) => middle(control, axis)));
    undo.forEach((step) => step());
    return !control.contains(hit);
  }

  const focused = document.activeElement;
  for (const control of [...scope.querySelectorAll(CONTROL)].filter(isOffered)) {
    const name = control.ariaLabel ?? control.labels?.[0]?.textContent ?? control.textContent;
    const report = (fault) => faults.add(`${fault}: ${name || control.outerHTML.slice(0, 120)}`);
    const shown = textsIn(control)[0];
    if (!wording(name) || /\p{Co}/u.test(name)) report('no name');
    else if (shown && !wording(name).includes(wording(shown.data))) report('name is not its text');
    if (Math.min(control.offsetWidth, control.offsetHeight) < 44 && !control.closest(dense)) {
      report('small target');
    }
    if (control.disabled || control.ariaDisabled === 'true') continue;
    if (!control.closest(floating)) {
      if (isCut(control.getBoundingClientRect(), control.parentElement, 1)) report('cut control');
      else if (isCovered(control)) report('covered control');
    }
    if (control.tabIndex < 0) report('no Tab stop');
    control.focus({ preventScroll: true });
    const { outlineStyle, outlineWidth, outlineColor } = getComputedStyle(control);
    const isFaint = parseFloat(outlineWidth) < 2 || /^rgba.*, 0\)$/.test(outlineColor);
    if (outlineStyle === 'none' || isFaint) report('no focus ring');
  }

  for (const stop of scope.querySelectorAll(`[aria-hidden=true] :is(${CONTROL})`)) {
    stop.focus({ preventScroll: true });
    if (stop.tabIndex >= 0 && document.activeElement === stop)
      faults.add(`unseen Tab stop: ${stop.ariaLabel}`);
  }
  document.activeElement.blur();
  focused.focus({ preventScroll: true });

  const range = document.createRange();
  for (const text of textsIn(scope)) {
    if (text.parentElement.closest(shortened)) continue;
    range.selectNodeContents(text);
    // A font's box is taller than its letters.
    const slackPx = parseFloat(getComputedStyle(text.parentElement).fontSize) / 6;
    if (isCut(range.getBoundingClientRect(), text.parentElement, slackPx)) {
      faults.add(`cut text: ${text.data}`);
    }
    for (const word of text.data.matchAll(/\b\w{2,12}\b/g)) {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) faults.add(`split word: ${word[0]}`);
    }
  }
  return [...faults];
}
