import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { StatusBar, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from '../../components/BrandGradient';
import { InvalidFieldsContext } from '../../components/Field';
import { LogoMark } from '../../components/LogoMark';
import { OfflineBanner } from '../../components/Offline';
import { ScreenFooter } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useErrorScroll, useSubmitEffect } from '../../hooks/useErrorScroll';
import { createStylesHook, sizes, spacing, useTheme } from '../../theme';

const PANEL_RADIUS = 32;
const MIN_FULL_LAYOUT_HEIGHT = 780;

function Hero({ isCompact }: { isCompact: boolean }) {
  const styles = useStyles();
  const Layout = isCompact ? Row : Column;
  return (
    <Column align="center" justify="center" style={[styles.hero, isCompact && styles.compactHero]}>
      <Layout align="center" gap={isCompact ? 'sm' : undefined}>
        <LogoMark size={isCompact ? 44 : 72} color="onBrand" />
        <Text variant="wordmark" color="onBrand">
          sorella
        </Text>
      </Layout>
      {!useTheme().isLargeText && (
        <Text color="onBrand" align="center">
          Buy and sell among women.
        </Text>
      )}
    </Column>
  );
}

interface Props extends PropsWithChildren {
  /** Follows `children`, or is pinned in a footer on a short phone and at a large text size. */
  actions: ReactNode;
  /** Follows `actions`, and is left out while they are pinned. */
  footnote?: ReactNode;
  /** A form's `formState.submitCount`. Each change scrolls to the first field with an error. */
  submitCount?: number;
}

/** The logo on the brand gradient, above a panel that holds `children`. */
export function BrandScreen({ actions, footnote, submitCount = 0, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const isCompact = useTheme().isLargeText || height < MIN_FULL_LAYOUT_HEIGHT;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const { invalidFields, scrollToFirstError } = useErrorScroll(scrollRef, contentRef);
  useSubmitEffect(submitCount, scrollToFirstError);
  return (
    <View testID="brand-screen" style={[styles.screen, { paddingTop: insets.top }]}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <BrandGradient style={styles.gradient} />
      <OfflineBanner />
      <KeyboardAwareScrollView
        ref={scrollRef}
        // Keeps the button under the last field above the keyboard.
        bottomOffset={isCompact ? footerHeight + spacing.lg : sizes.button + spacing.xxl * 2}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <Hero isCompact={isCompact} />
          <Column
            gap="lg"
            style={[styles.panel, { paddingBottom: (isCompact ? 0 : insets.bottom) + spacing.lg }]}
          >
            <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
            {!isCompact && <Column gap="sm">{actions}</Column>}
            {!isCompact && footnote}
          </Column>
        </View>
      </KeyboardAwareScrollView>
      {isCompact && (
        <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {actions}
        </ScreenFooter>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '70%' },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, padding: spacing.xl },
  compactHero: { paddingVertical: spacing.md },
  panel: {
    minHeight: '45%',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.background,
  },
}));
