import type { Locator } from '@playwright/test';

interface Interaction {
  /** Typed into the element; without it, the element is clicked. */
  typedText?: string;
  expectedText: string;
}

/** Runs in the page. Screens under the current one stay in it, so this waits for one more match. */
async function measureInPageMs(
  element: HTMLInputElement,
  { typedText, expectedText }: Interaction,
): Promise<number> {
  const countMatches = (): number => document.body.textContent.split(expectedText).length;
  const initialMatchCount = countMatches();
  const startTime = performance.now();
  if (typedText === undefined) {
    element.click();
  } else {
    element.select();
    document.execCommand('insertText', false, typedText);
  }
  do {
    await new Promise(requestAnimationFrame);
    if (performance.now() - startTime > 15_000) {
      throw new Error(`expectedText "${expectedText}" did not appear within 15 s`);
    }
  } while (countMatches() <= initialMatchCount);
  return performance.now() - startTime;
}

/** From a tap to the frame that adds `expectedText`, without Playwright's own latency. */
export function measureTapMs(control: Locator, expectedText: string): Promise<number> {
  return control.evaluate(measureInPageMs, { expectedText });
}

/** From typing to the frame that adds `expectedText`. It includes the field's debounce. */
export function measureTypingMs(
  field: Locator,
  typedText: string,
  expectedText: string,
): Promise<number> {
  return field.evaluate(measureInPageMs, { typedText, expectedText });
}
