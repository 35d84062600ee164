import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import { useDecideReportMutation } from '../../../data/queries/reports';
import type { Report } from '../../../domain/reports';
import type { Schemas } from '../../../types/api';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { OfflineHint } from '../../components/Offline';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Row } from '../../components/Stack';
import { useShowToast } from '../../components/Toast';
import { TakedownSheet } from './TakedownSheet';

type Decision = Schemas['ReportDecision'];

const RESULT_MESSAGES: Record<Decision, string> = {
  dismiss: 'Report dismissed.',
  take_down: 'Listing taken down.',
  revoke: 'Verification revoked.',
};
const REVOCATION_PRESETS = {
  Harassment: 'You harassed another member.',
  Scam: 'You tried to take or make payment outside Sorella.',
  'Banned items': 'You listed items that can’t be sold on Sorella.',
  'False identity': 'Your account doesn’t belong to the person who was verified.',
};

interface Props {
  report: Report;
  onDecided(): void;
}

/** The decision buttons of an open report, with their sheets. */
export function ReportActions({ report, onDecided }: Props) {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const mutation = useDecideReportMutation(report.id, decision => {
    showToast(RESULT_MESSAGES[decision]);
    onDecided();
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openDecision, setOpenDecision] = useState<Decision | null>(null);

  function getSheetProps(decision: Decision) {
    return {
      isOpen: openDecision === decision,
      isBusy: mutation.isPending,
      error: mutation.error,
      onConfirm: (reason?: string) => mutation.mutate({ decision, reason }),
      onClose: () => {
        setOpenDecision(null);
        mutation.reset();
      },
    };
  }

  const sanctions: (SheetAction & { decision: Decision })[] = [
    {
      decision: 'take_down',
      label: 'Take down the listing',
      description: 'She keeps her account and other listings',
      icon: 'eye-off',
      onPress: () => setOpenDecision('take_down'),
    },
    {
      decision: 'revoke',
      label: 'Revoke her verification',
      description: 'She can no longer buy, sell or message',
      icon: 'user-x',
      onPress: () => setOpenDecision('revoke'),
    },
  ];
  const actions = sanctions
    .filter(({ decision }) => report.allowedActions.includes(decision))
    .map(action => ({ ...action, isDestructive: true }));

  return (
    <>
      <OfflineHint />
      <Row gap="sm" isWrapping>
        <Button
          label="Dismiss"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => setOpenDecision('dismiss')}
          style={styles.button}
        />
        {actions.length > 0 && (
          <Button
            label="Take action"
            isDisabled={!isOnline}
            onPress={() => setIsMenuOpen(true)}
            style={styles.button}
          />
        )}
      </Row>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={report.reportedName}
        actions={actions}
      />
      <ConfirmSheet
        {...getSheetProps('dismiss')}
        icon="flag-off"
        title="Dismiss this report?"
        message={`Nothing changes for ${report.reportedName}, and she isn’t told about the report.`}
        confirmLabel="Dismiss report"
      />
      <TakedownSheet {...getSheetProps('take_down')} listingTitle={report.listing.title} />
      <ReasonSheet
        {...getSheetProps('revoke')}
        title={`Revoke verification for ${report.reportedName}?`}
        message="Her listings are paused, and she sees your reason in the app and by email. Her open orders, claims and payouts carry on."
        presets={REVOCATION_PRESETS}
        confirmLabel="Revoke verification"
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
