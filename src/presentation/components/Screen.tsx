import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '../hooks/useBottomClearance';
import { useErrorScroll, useSubmitEffect } from '../hooks/useErrorScroll';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useScrollEdge } from '../hooks/useScrollEdge';
import { createStylesHook, shadows, spacing, useTheme } from '../theme';
import { InvalidFieldsContext } from './Field';
import { OfflineBanner } from './Offline';
import { TabBarScrim } from './TabBarScrim';

export interface FrameProps extends PropsWithChildren {
  header?: ReactNode;
  /** `grouped` is the tinted ground under cards. */
  background?: 'plain' | 'grouped';
}

/** The status bar inset, offline banner and header. Use it around a list, which scrolls itself. */
export function ScreenFrame({ header, background = 'plain', children }: FrameProps) {
  const { colors } = useTheme();
  const backgroundColor = background === 'plain' ? colors.background : colors.groupedBackground;
  return (
    <View style={[useStyles().frame, { backgroundColor, paddingTop: useSafeAreaInsets().top }]}>
      <OfflineBanner />
      {header}
      {children}
      <TabBarScrim color={backgroundColor} />
    </View>
  );
}

/** A screen's actions, pinned above the keyboard and the home indicator. */
export function ScreenFooter({
  onLayout,
  children,
}: PropsWithChildren<{ onLayout?(event: LayoutChangeEvent): void }>) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View onLayout={onLayout} style={[useStyles().footer, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

interface Props extends FrameProps {
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** A form's `formState.submitCount`. Each change scrolls to the first field with an error. */
  submitCount?: number;
}

/** A scrolling screen that keeps the focused field clear of the keyboard and the footer. */
export function Screen({ footer, onRefresh, submitCount = 0, children, ...frameProps }: Props) {
  const styles = useStyles();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const { invalidFields, scrollToFirstError } = useErrorScroll(scrollRef, contentRef);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomClearance = useBottomClearance();
  const { scrollEdge, onScroll } = useScrollEdge();
  useSubmitEffect(submitCount, scrollToFirstError);

  return (
    <ScreenFrame {...frameProps}>
      {scrollEdge}
      <KeyboardAwareScrollView
        ref={scrollRef}
        onScroll={onScroll}
        bottomOffset={(footer ? footerHeight : 0) + spacing.lg}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[
            styles.content,
            frameProps.background === 'grouped' && styles.groupedContent,
            { paddingBottom: footer ? spacing.lg : bottomClearance },
          ]}
        >
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  frame: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  groupedContent: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    boxShadow: shadows.footer,
    // The shadow is invisible on a dark ground.
    borderTopWidth: isDark ? 1 : 0,
    borderColor: colors.border,
  },
}));
