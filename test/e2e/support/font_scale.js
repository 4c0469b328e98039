/**
 * Runs in the page. react-native-web has no system text size and does not pass
 * `maxFontSizeMultiplier` to the DOM, so the limit is read from React's tree.
 */
function observeTextElements(fontScale) {
  const scaledElements = new WeakSet();

  function getScale(element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    let fiber = element[key]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
      fiber = fiber.return;
    }
    return fontScale;
  }

  function scaleNewElements() {
    const measurements = [
      ...document.querySelectorAll('[dir=auto], [dir=auto] span, input'),
    ]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {element, lengths: {fontSize, lineHeight}};
      });
    for (const {element, lengths} of measurements) {
      scaledElements.add(element);
      for (const [property, length] of Object.entries(lengths)) {
        // A line height of `normal` makes an invalid value, which is ignored.
        element.style[property] = `${parseFloat(length) * getScale(element)}px`;
      }
    }
  }

  new MutationObserver(scaleNewElements).observe(document, {
    childList: true,
    subtree: true,
  });
}

/** Scales text as the system's text size does, from the next navigation. */
export function emulateFontScale(page, fontScale) {
  return page.addInitScript(observeTextElements, fontScale);
}
