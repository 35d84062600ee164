import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radii, shadows, spacing } from '../theme';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;

const ToastContext = createContext<((message: string) => void) | null>(null);

/** Returns a function that shows a short message, which screen readers announce. */
export function useShowToast(): (message: string) => void {
  return useContext(ToastContext)!;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { top }]}>
          <Text variant="label" color="background" align="center">
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 18,
    paddingVertical: 13,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
