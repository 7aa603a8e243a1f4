import { toPng } from 'html-to-image';
import type { ViewCapture } from '../../../src/services/viewCapture';

export function createBrowserViewCapture(): ViewCapture {
  return {
    // In react-native-web, a view's ref is its DOM element.
    capturePng: (view) => toPng(view as unknown as HTMLElement, { pixelRatio: 3 }),
  };
}
