import type { PropsWithChildren } from 'react';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { createStylesHook, radii, spacing, useTheme } from '../../theme';
import { Row } from '../Stack';

/** Returns `placeholder`, or `shortPlaceholder` at a width or text size where it would not fit. */
export function useSearchPlaceholder(placeholder: string, shortPlaceholder = 'Search'): string {
  const isNarrowScreen = useIsNarrowScreen();
  return useTheme().isLargeText || isNarrowScreen ? shortPlaceholder : placeholder;
}

export interface SearchPillProps {
  isOnGroupedBackground?: boolean;
}

/** The outline around the search field, and around the button that stands for it on Home. */
export function SearchPill({
  isOnGroupedBackground,
  children,
}: PropsWithChildren<SearchPillProps>) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.pill, isOnGroupedBackground && styles.groupedPill]}>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  groupedPill: { backgroundColor: colors.card },
}));
