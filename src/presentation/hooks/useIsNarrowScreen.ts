import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}
