import { View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { createStylesHook, radii, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const MARKER_SIZE = 22;

export interface TimelineStep {
  label: string;
  time?: string;
  /** `stopped` is an ending off the usual path, such as a cancellation. */
  status: 'done' | 'current' | 'upcoming' | 'stopped';
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const isTimeBelowLabel = useTheme().isLargeText || isNarrowScreen;
  return (
    <View role="list">
      {steps.map(({ label, time, status }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" accessible gap="md" align="stretch">
            <Column align="center">
              <View
                style={[
                  styles.marker,
                  status === 'upcoming' && styles.upcoming,
                  status === 'stopped' && styles.stopped,
                ]}
              >
                {status === 'done' && <Icon name="check" size={14} color="onPrimary" />}
                {status === 'stopped' && <Icon name="x" size={14} color="onPrimary" />}
                {status === 'current' && <View style={styles.dot} />}
              </View>
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Row
              flex={1}
              align="baseline"
              isWrapping
              style={[styles.text, !isLast && styles.spaced]}
            >
              <Text
                variant={status === 'upcoming' ? 'body' : 'bodyStrong'}
                color={status === 'upcoming' ? 'textMuted' : 'text'}
                style={isTimeBelowLabel ? styles.fullWidthLabel : styles.label}
              >
                {label}
              </Text>
              {time ? (
                <Text variant="small" color="textMuted">
                  {time}
                </Text>
              ) : null}
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark, typography }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    // Centers the marker on the label's first line at any text size.
    marginTop: (typography.body.lineHeight! - MARKER_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  upcoming: {
    borderWidth: 2,
    borderColor: isDark ? colors.controlBorder : colors.border,
    backgroundColor: colors.card,
  },
  stopped: { backgroundColor: colors.textMuted },
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { columnGap: spacing.sm },
  label: { flex: 1 },
  fullWidthLabel: { width: '100%' },
  spaced: { paddingBottom: 14 },
}));
