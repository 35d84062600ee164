import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ThreadScreen() {
  return <Screen header={<Header title="Thread" />} />;
}
