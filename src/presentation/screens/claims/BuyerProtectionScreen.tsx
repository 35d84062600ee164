import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function BuyerProtectionScreen() {
  return <Screen header={<Header title="BuyerProtection" />} />;
}
