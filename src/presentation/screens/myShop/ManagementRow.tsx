import { useState } from 'react';

import { useShopManagementMutation } from '../../../data/queries/myShop';
import type { Schemas } from '../../../types/api';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useVerificationGate } from '../../hooks/useVerificationGate';

type ManagedStatus = Schemas['ManagedStatus'];

const LABEL = 'Manage my shop for me';
const DESCRIPTIONS = {
  none: undefined,
  requested: 'Requested. We’ll email you our answer.',
  active: 'You confirm every price.',
};
const CONFIRMATIONS = {
  none: {
    title: 'Let us manage your shop?',
    message:
      'Our team lists and edits your items and answers your orders. You confirm every price, your payout account stays yours alone, and you can switch this off at any time.',
    confirmLabel: 'Send request',
  },
  requested: {
    title: 'Withdraw your request?',
    message: 'You can ask again whenever you like.',
    confirmLabel: 'Withdraw request',
  },
  active: {
    title: 'Run your shop yourself?',
    message: 'Our team loses access straight away. Your listings and orders stay as they are.',
    confirmLabel: 'Switch off',
  },
};

export function ManagementRow({ managedStatus }: { managedStatus: ManagedStatus }) {
  const management = useShopManagementMutation();
  const runIfVerified = useVerificationGate();
  // The sheet keeps the status that it opened with, so that its text holds still as it closes.
  const [sheet, setSheet] = useState({ isOpen: false, status: managedStatus });
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  function openSheet() {
    management.reset();
    setSheet({ isOpen: true, status: managedStatus });
  }

  return (
    <>
      <ListRow
        icon="hand-heart"
        label={LABEL}
        description={DESCRIPTIONS[managedStatus]}
        trailing={
          <Toggle
            label={LABEL}
            isOn={managedStatus !== 'none'}
            onChange={isOn => (isOn ? runIfVerified(openSheet) : openSheet())}
          />
        }
      />
      <ConfirmSheet
        {...CONFIRMATIONS[sheet.status]}
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        icon="hand-heart"
        isBusy={management.isPending}
        error={management.error}
        onConfirm={() => management.mutate(sheet.status === 'none', { onSuccess: closeSheet })}
      />
    </>
  );
}
