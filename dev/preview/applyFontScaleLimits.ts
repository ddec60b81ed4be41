import type { TextProps } from 'react-native';

/** The number of components between a DOM element and the `Text` or `TextInput` that rendered it, at most. */
const MAX_OWNER_DEPTH = 4;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

function findMaxFontScale(fiber: Fiber | null | undefined, remainingDepth: number): number | undefined {
  if (!fiber || remainingDepth < 0) return undefined;
  const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
  if (allowFontScaling === false) return 1;
  return maxFontSizeMultiplier ?? findMaxFontScale(fiber.return, remainingDepth - 1);
}

/**
 * Honors `maxFontSizeMultiplier` and `allowFontScaling` as a phone does. react-native-web does not pass them to the DOM,
 * so they are read from React's fiber. If React renames its key, text scales without a limit.
 */
export function applyFontScaleLimits(fontScale: number): void {
  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span').forEach((element) => {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const maxFontScale = findMaxFontScale(fiber, MAX_OWNER_DEPTH);
      if (maxFontScale) element.style.setProperty('text-size-adjust', `${Math.min(fontScale, maxFontScale) * 100}%`);
    });
  }).observe(document.body, { childList: true, subtree: true });
}
