import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

interface Props {
  headerTitle: string;
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

/** Replaces a claim or reply form that the server would refuse. */
export function ClosedForm({ headerTitle, ...stateProps }: Props) {
  return (
    <Screen header={<Header title={headerTitle} leading="close" />}>
      <EmptyState icon="shield" {...stateProps} />
    </Screen>
  );
}
