// These functions run inside the page, so each must stand alone.

/** What is on show and wrong: a target under 44 points, text or a control cut off sideways, a string's key or slot. */
export function layoutFaults() {
  const CONTROLS =
    'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox]';
  const UNTRANSLATED =
    /^([a-z]+:)?[a-z][A-Za-z]*(\.[a-z][A-Za-z_]*)+$|^[a-z]+(_[a-z]+)+$|\{\{|\[object |\b(undefined|NaN)\b/;
  const ownText = ({ childNodes }) =>
    [...childNodes].flatMap((node) => (node.nodeType === Node.TEXT_NODE ? node.data : [])).join('');

  function isCutOff(element) {
    // A span inside a line of text is cut only by that line's ellipsis.
    if (getComputedStyle(element).display === 'inline') return false;
    const { left, right } = element.getBoundingClientRect();
    for (let frame = element.parentElement; frame; frame = frame.parentElement) {
      const { overflowX } = getComputedStyle(frame);
      if (frame !== document.body && ['auto', 'scroll'].includes(overflowX)) return false;
      const edges = frame.getBoundingClientRect();
      const clips = overflowX === 'hidden' || frame === document.body;
      if (clips && (left < edges.left - 1 || right > edges.right + 1)) return true;
    }
    return false;
  }

  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
    .flatMap((element) => {
      const { offsetWidth: width, offsetHeight: height } = element;
      const words = ownText(element).trim();
      const name = element.ariaLabel ?? words;
      const isControl = element.matches(CONTROLS);
      const isInline = getComputedStyle(element).display === 'inline';
      return [
        isControl && !isInline && Math.min(width, height) < 44 && `small target: ${name}, ${width}×${height}`,
        (isControl || words) && isCutOff(element) && `cut off: ${name}`,
        [name, words].some((each) => UNTRANSLATED.test(each)) && `untranslated: ${name}`,
      ].filter(Boolean);
    });
}

/** Scales text as a phone's setting would. The web drops the props that limit that, so they are read from React. */
export function scaleText(scale) {
  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  document.querySelector('#scaled-text')?.remove();
  if (scale === 1) return;
  const rules = [...document.querySelectorAll('[dir=auto], input, textarea')].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaled = (length) => `calc(${length} * ${Math.min(scale, limitOf(element))}) !important`;
    element.dataset.scaled = index;
    return `[data-scaled="${index}"] { font-size: ${scaled(fontSize)}; line-height: ${scaled(lineHeight)} }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'scaled-text', textContent: rules.join('') }),
  );
}

/** An element's text, split where its lines break on screen. */
export function drawnLines({ firstChild: node }) {
  const lines = new Map();
  for (let index = 0; index < node.length; index++) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    const { top } = range.getBoundingClientRect();
    lines.set(top, (lines.get(top) ?? '') + node.data[index]);
  }
  return [...lines.values()].map((line) => line.trim()).filter(Boolean);
}
