import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from '../../components/Text';
import { fonts } from '../../theme/typography';

const STARTS_IN_ARABIC = /^[^A-Za-z]*?[\u0621-\u06d3]/;

interface BookTextProps extends TextProps {
  /** Selects the font and the direction. It is also what is drawn, unless there are `children`. */
  text: string;
}

/** A passage of the book outside the WebView. */
export function BookText({
  text,
  children = text,
  style,
  ...textProps
}: BookTextProps): ReactElement {
  return (
    <Text
      variant="serif"
      style={[style, STARTS_IN_ARABIC.test(text) && styles.arabic]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  arabic: {
    fontFamily: fonts.arabic,
    fontSize: 21,
    lineHeight: 38,
    textAlign: 'right',
    writingDirection: 'rtl',
  },
});
