import { useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import { createStylesHook, spacing } from '../theme';

/** Returns a line to render above a scroll view, visible once its content passes under it. */
export function useScrollEdge() {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    scrollEdge: <View style={[styles.edge, isScrolled && styles.visible]} />,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > spacing.xs),
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  edge: { height: 1 },
  visible: { backgroundColor: colors.border },
}));
