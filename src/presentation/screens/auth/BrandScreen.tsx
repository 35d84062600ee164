import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from '../../components/BrandGradient';
import { LogoMark } from '../../components/LogoMark';
import { OfflineBanner } from '../../components/Offline';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, sizes, spacing } from '../../theme';

const PANEL_RADIUS = 32;

/** The logo on the brand gradient, above a panel that holds `children`. */
export function BrandScreen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View testID="brand-screen" style={[styles.screen, { paddingTop: insets.top }]}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <BrandGradient style={styles.gradient} />
      <OfflineBanner />
      <KeyboardAwareScrollView
        // Keeps the button under the last field above the keyboard.
        bottomOffset={sizes.button + spacing.xxl * 2}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column align="center" justify="center" style={styles.hero}>
          <LogoMark size={72} color="onBrand" />
          <Text variant="wordmark" color="onBrand">
            sorella
          </Text>
          <Text color="onBrand" align="center">
            Buy and sell among women.
          </Text>
        </Column>
        <Column gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '70%' },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, padding: spacing.xl },
  panel: {
    minHeight: '45%',
    paddingHorizontal: spacing.gutter + spacing.xs,
    paddingTop: spacing.xl,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.background,
  },
}));
