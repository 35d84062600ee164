import { createContext, type PropsWithChildren, useContext, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIosAnnouncement } from '../hooks/useAnnouncement';
import { Row } from './Stack';
import { Text } from './Text';

/** The fields of a screen or sheet that show an error. Submitting scrolls to the topmost. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

export interface FieldProps {
  label?: string;
  /** Shown opposite the label, as in "2 of 6". */
  counter?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  counter,
  hint,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>) {
  const viewRef = useRef<View>(null);
  const invalidFields = useContext(InvalidFieldsContext);
  useIosAnnouncement(error);

  useEffect(() => {
    const view = viewRef.current;
    if (error && view) {
      invalidFields?.add(view);
      return () => {
        invalidFields?.delete(view);
      };
    }
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <Row justify="space-between" gap="sm">
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {counter ? (
            <Text variant="small" color="textMuted" style={styles.counter}>
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { flexShrink: 1 },
  counter: { flexShrink: 0 },
});
