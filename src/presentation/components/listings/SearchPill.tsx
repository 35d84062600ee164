import type { PropsWithChildren } from 'react';

import { createStylesHook, radii, spacing, useTheme } from '../../theme';
import { Row } from '../Stack';

/** Returns `placeholder`, or a single word at a text size where it would not fit. */
export function useSearchPlaceholder(placeholder = 'Search dresses, cakes, books'): string {
  return useTheme().isLargeText ? 'Search' : placeholder;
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
