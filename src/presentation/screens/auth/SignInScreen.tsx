import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function SignInScreen() {
  return <Screen header={<Header title="SignIn" />} />;
}
