import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services/viewCapture';

export function createViewCapture(): ViewCapture {
  return {
    // A temporary file can land in Android's external cache, which the share dialog cannot read.
    capturePng: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
  };
}
