import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ShopScreen() {
  return <Screen header={<Header title="Shop" />} />;
}
