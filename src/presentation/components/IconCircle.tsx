import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 44 }: Props) {
  const backgroundColor = useTheme().colors[`${tone}Soft`];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
