import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** The share of the parent's free space to take. */
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: Props) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...props} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: Props & { isWrapping?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...props} />;
}
