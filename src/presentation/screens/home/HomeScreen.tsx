import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function HomeScreen() {
  return <Screen header={<Header title="Home" />} />;
}
