import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function WelcomeScreen() {
  return <Screen header={<Header title="Welcome" />} />;
}
