import type { PropsWithChildren } from 'react';

import { createStylesHook, radii, spacing } from '../../theme';
import { Row } from '../Stack';

export const SEARCH_PLACEHOLDER = 'Search dresses, cakes, books';

/** The outline around the search field, and around the button that stands for it on Home. */
export function SearchPill({ children }: PropsWithChildren) {
  return (
    <Row gap="sm" style={useStyles().pill}>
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
}));
