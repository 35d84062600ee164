import { StyleSheet } from 'react-native';

import { radii } from '../theme';
import { BrandGradient } from './BrandGradient';
import { Icon } from './Icon';
import { Text } from './Text';

export function Avatar({ name, size = 44 }: { name: string | null; size?: number }) {
  const [initial] = name ?? '';
  return (
    <BrandGradient aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {initial ? (
        <Text variant={size >= 64 ? 'display' : size >= 40 ? 'button' : 'tabLabel'} color="onBrand">
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} color="onBrand" />
      )}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
