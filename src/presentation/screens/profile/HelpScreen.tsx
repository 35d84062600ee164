import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function HelpScreen() {
  return <Screen header={<Header title="Help" />} />;
}
