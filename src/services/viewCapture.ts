import type { View } from 'react-native';

export interface ViewCapture {
  /** Resolves to a `data:` URI. The view must have `collapsable={false}`. */
  capturePng(view: View): Promise<string>;
}
