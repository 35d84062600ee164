import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from '../../data/api/connection';
import { useMeQuery } from '../../data/queries/me';
import { useShowToast } from '../components/Toast';

/** Returns a function that runs `action` for an approved member and opens Verification otherwise. */
export function useVerificationGate(): (action: () => void) => Promise<void> {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const { data: me, refetch } = useMeQuery();
  return async action => {
    const shouldRecheck = me?.verification === 'pending' && isOnline;
    const currentMe = shouldRecheck ? (await refetch()).data : me;
    if (currentMe?.verification === 'approved') {
      action();
    } else {
      showToast('Finish verification to continue.');
      navigation.navigate('Verification');
    }
  };
}
