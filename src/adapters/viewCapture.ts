// Owner: prayer
import type { ViewCapture } from '../services/viewCapture';

export function createViewCapture(): ViewCapture {
  return {};
}
