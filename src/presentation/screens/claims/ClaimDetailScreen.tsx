import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ClaimDetailScreen() {
  return <Screen header={<Header title="ClaimDetail" />} />;
}
