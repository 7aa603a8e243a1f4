import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the props that limit the scale, so they are read from React's tree. */
function getMaxFontScale(textElement: Element): number {
  const [, elementFiber] =
    Object.entries(textElement).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  for (let fiber = elementFiber as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleTextElements(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
    const percent = Math.min(fontScale, getMaxFontScale(element)) * 100;
    element.style.setProperty('text-size-adjust', `${percent}%`);
  }
}

/**
 * Stands in for the system's font scale, which a browser lacks. Chromium applies
 * `text-size-adjust` only while it emulates a mobile device.
 */
export function simulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => scaleTextElements(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
