import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';

export function VerificationPrompt() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shield-check"
      title="Finish verification to continue."
      message="Only verified members can send messages, so you always know who you’re talking to."
      action={{ label: 'Open verification', onPress: () => navigation.navigate('Verification') }}
    />
  );
}
