import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens a listing. It is stable for as long as `onOpen` is. */
export function useOpenListing(onOpen?: () => void): (listingId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    listingId => {
      onOpen?.();
      navigation.navigate('ListingDetail', { listingId });
    },
    [navigation, onOpen],
  );
}
