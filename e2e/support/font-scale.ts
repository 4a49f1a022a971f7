import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Simulates the system's font size setting for the mounted text, and returns a function that resets it.
 * react-native-web ignores `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from React's tree.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle((scale) => {
    function getMaxScale(element: Element): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber = fiberEntry?.[1] as ReactFiber | null | undefined; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return scale;
    }

    const overrides = Array.from(document.querySelectorAll('[dir="auto"], [dir="auto"] span'), (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, getMaxScale(element));
      const keyframe = {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${factor})`,
      };
      return { element, keyframe };
    });
    // A filling animation overrides the inline styles without changing them.
    return overrides.map(({ element, keyframe }) => element.animate(keyframe, { fill: 'forwards' }));
  }, fontScale);

  return () => animations.evaluate((items) => items.forEach((animation) => animation.cancel()));
}
