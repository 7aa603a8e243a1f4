import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '../theme/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent, and wraps its text within it. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <Column align={align} style={[{ flexDirection: 'row', flexWrap }, style]} {...stackProps} />
  );
}
