import { useMutation, useQuery } from '@tanstack/react-query';

import type { DeviceServices } from '../../../src/services/DeviceServices';
import { createSessionStore, type Session, USER_ID_STORAGE_KEY } from '../../../src/store/session';
import { callDevRoute, type PanelAccount } from './devApi';
import { Section } from './Section';

const SESSION_POLL_INTERVAL_MS = 1000;

const VERIFICATION_LABELS = {
  none: 'Not verified',
  pending: 'Pending',
  approved: 'Verified',
  rejected: 'Rejected',
};

interface Props {
  accounts: PanelAccount[];
  services: DeviceServices;
}

export function AccountsSection({ accounts, services }: Props) {
  // Polled, because the member can also sign in and out inside the app.
  const { data: currentUserId } = useQuery({
    queryKey: ['currentUserId'],
    queryFn: () => services.keyValueStorage.getItem(USER_ID_STORAGE_KEY),
    refetchInterval: SESSION_POLL_INTERVAL_MS,
  });
  const signIn = useMutation({
    async mutationFn(userId: string) {
      const session = await callDevRoute<Session>('POST', '/panel/sessions', { userId });
      await createSessionStore(services).getState().startSession(session);
      location.reload();
    },
  });

  return (
    <Section title="Sign in as" icon="users" error={signIn.error}>
      {accounts.length === 0 && <p>No accounts yet. Create one in the app.</p>}
      <div className="accounts">
        {accounts.map(({ id, name, role, verification, shopName }) => (
          <button
            key={id}
            aria-current={id === currentUserId}
            disabled={signIn.isPending}
            onClick={() => signIn.mutate(id)}
          >
            <span className="summary">
              <strong>{name}</strong>
              <small>
                {role === 'staff' ? 'Staff' : 'Member'}
                {shopName && ` · ${shopName}`}
              </small>
            </span>
            <span className={`tag ${verification}`}>{VERIFICATION_LABELS[verification]}</span>
          </button>
        ))}
      </div>
    </Section>
  );
}
