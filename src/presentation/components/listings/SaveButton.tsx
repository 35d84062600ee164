import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getErrorMessage } from '../../../data/api/ApiError';
import type { ListingCard } from '../../../data/queries/cardLists';
import { useSetSaved } from '../../../data/queries/savedListings';
import { createStylesHook, radii, shadows, sizes, useTheme } from '../../theme';
import { useShowToast } from '../Toast';
import { Touchable } from '../Touchable';

// Lucide's heart as a path, because its icon font has no filled form.
const HEART_PATH =
  'M19 14c1.49-1.46 3-3.21 3-5.5A5.5 5.5 0 0 0 16.5 3c-1.76 0-3 .5-4.5 2-1.5-1.5-2.74-2-4.5-2A5.5 5.5 0 0 0 2 8.5c0 2.3 1.5 4.05 3 5.5l7 7Z';

interface Props {
  listing: Pick<ListingCard, 'id' | 'title' | 'isSaved'>;
  /** The visible circle. The touch target keeps its full size. */
  diameter?: number;
  style?: StyleProp<ViewStyle>;
}

/** The heart that floats on a listing's photo. */
export function SaveButton({ listing, diameter = sizes.touchTarget, style }: Props) {
  const { id, title, isSaved } = listing;
  const styles = useStyles();
  const { colors } = useTheme();
  const showToast = useShowToast();
  const setSaved = useSetSaved(error => showToast(getErrorMessage(error)));
  return (
    <Touchable
      role="checkbox"
      aria-label={`Save ${title}`}
      aria-checked={isSaved}
      onPress={() => setSaved({ id, isSaved: !isSaved })}
      style={[styles.target, style]}
    >
      <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
        <Svg width={diameter / 2} height={diameter / 2} viewBox="0 0 24 24">
          <Path
            d={HEART_PATH}
            fill={isSaved ? colors.accent : 'none'}
            stroke={isSaved ? colors.accent : colors.onPhotoOverlay}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
    boxShadow: shadows.card,
  },
}));
