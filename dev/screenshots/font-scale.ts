import type { Page } from 'playwright-core';

interface ReactFiber {
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: ReactFiber | null;
}

/** Multiplies font sizes and line heights as a phone's text size setting does. Safe to repeat. */
export function applyFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((requestedScale) => {
    const textElements = [...document.querySelectorAll<HTMLElement>('body *:not([data-font-scaled])')].filter(
      (element) => element.matches('[dir], [dir] > span, input, textarea, select'),
    );

    // Nested text inherits its size, so every size is read before the first is written.
    const scaledStyles = textElements.map((element) => {
      // react-native-web drops the props that limit scaling, so they are read from React's tree.
      let fiber: ReactFiber | null | undefined = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber$'),
      )?.[1];
      let scale = requestedScale;
      for (; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) scale = 1;
        scale = Math.min(scale, fiber.memoizedProps?.maxFontSizeMultiplier || scale);
      }

      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
      };
    });

    for (const { element, fontSize, lineHeight } of scaledStyles) {
      Object.assign(element.style, { fontSize, lineHeight });
      element.dataset.fontScaled = 'true';
    }
  }, fontScale);
}
