// Owner: prayer
import type { ViewCapture } from '../../../src/services/viewCapture';

export function createBrowserViewCapture(): ViewCapture {
  return {};
}
