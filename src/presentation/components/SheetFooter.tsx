import { Portal } from '@gorhom/portal';
import { createContext, type PropsWithChildren, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSubmitEffect } from '../hooks/useErrorScroll';
import { createStylesHook, spacing } from '../theme';

interface SheetContextValue {
  /** The portal host at the bottom edge of the sheet. */
  footerHostName: string;
  /** The content is taller than the sheet, so it scrolls. */
  isScrollable: boolean;
  scrollToFirstError(): () => void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);

interface Props extends PropsWithChildren {
  /** A form's `formState.submitCount`. Each change scrolls to the first field with an error. */
  submitCount?: number;
}

/** A sheet's actions, pinned to its bottom edge. Render it anywhere inside the `Sheet`. */
export function SheetFooter({ submitCount = 0, children }: Props) {
  const styles = useStyles();
  const { footerHostName, isScrollable, scrollToFirstError } = useContext(SheetContext)!;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  useSubmitEffect(submitCount, scrollToFirstError);
  return (
    <Portal hostName={footerHostName}>
      {/* The portal host renders an array. */}
      <View key="footer" style={[styles.footer, isScrollable && styles.divided, { paddingBottom }]}>
        {children}
      </View>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  divided: { borderColor: colors.border },
}));
