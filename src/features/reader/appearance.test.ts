import { getTextSize } from './appearance';

it('multiplies the chosen size by the system font scale', () => {
  expect(getTextSize('large', 1.5)).toEqual({ fontSize: 36, lineHeight: 57 });
});
