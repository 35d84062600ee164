import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static';

import { type ColorName, useTheme } from '../theme';

export type IconName = LucideIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  return <Lucide aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
