import { useTheme } from '../theme';
import { Text, type TextProps } from './Text';

/** Text of parts joined by " · ". At a large text size each part takes its own line instead. */
export function SeparatedText({ children, ...props }: TextProps & { children: string }) {
  const { isLargeText } = useTheme();
  return <Text {...props}>{isLargeText ? children.replace(/ · /g, '\n') : children}</Text>;
}
