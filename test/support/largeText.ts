/**
 * Runs in the page. A browser has no system text size, so this applies a phone's 200% setting to
 * each text element, within the `maxFontSizeMultiplier` of the component that rendered it.
 */
export function applyLargeText() {
  function getScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  }

  for (const element of document.querySelectorAll('[dir="auto"]:not([data-scaled])')) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}
