import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import { useMe } from '../../../data/queries/me';
import {
  useDecideVerificationMutation,
  useVerificationRequestQuery,
} from '../../../data/queries/verification';
import type { Schemas } from '../../../types/api';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { Notice, type NoticeProps } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import { QueryScreen } from '../../components/QueryScreen';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import type { ScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme';
import { ApplicantDetails } from './ApplicantDetails';
import { ApplicantSkeleton } from './ApplicantSkeleton';

type Decision = Schemas['VerificationDecision']['decision'];

const TITLE = 'Review member';

const REJECT_PRESETS = {
  'ID unclear': 'We couldn’t read your ID. Take it again in good light, with all four corners.',
  'Selfie unclear': 'We couldn’t see your face clearly. Take your selfie again in good light.',
  'Photos differ': 'We couldn’t match your selfie to the photo on your ID.',
  'Details differ': 'Your name or date of birth doesn’t match your ID. Enter them as shown there.',
  'ID not accepted': 'We need a current passport, driving licence or national ID card.',
  'Under 18': 'Your ID shows that you’re under 18. You’re welcome to join once you turn 18.',
};

const PHOTOS_DELETED_MESSAGE = 'The selfie and ID photo have been deleted.';

const STATUS_NOTICES: Record<Schemas['VerificationRequestStatus'], NoticeProps> = {
  pending: {
    tone: 'primary',
    icon: 'list-checks',
    message:
      'Check that the selfie, ID, name and date of birth agree. Her declaration settles gender.',
  },
  approved: {
    tone: 'success',
    icon: 'badge-check',
    title: 'Approved',
    message: PHOTOS_DELETED_MESSAGE,
  },
  rejected: { tone: 'neutral', icon: 'ban', title: 'Rejected', message: PHOTOS_DELETED_MESSAGE },
};

const OWN_REQUEST_NOTICE: NoticeProps = {
  tone: 'warning',
  icon: 'users',
  message: 'This is your own request, so a colleague has to decide it.',
};

interface Props {
  request: Schemas['VerificationRequestDetail'];
  /** Opens that request, or returns to the queue for null. */
  onAdvance(nextRequestId: string | null): void;
  onRefresh(): Promise<unknown>;
}

function RequestReview({ request, onAdvance, onRefresh }: Props) {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const decision = useDecideVerificationMutation(request.id);
  const [openSheet, setOpenSheet] = useState<Decision | null>(null);
  const isOwnRequest = request.userId === useMe().id;
  const canDecide = request.status === 'pending' && !isOwnRequest;
  const openNextRequest = () => onAdvance(request.nextRequestId);

  function chooseDecision(choice: Decision) {
    decision.reset();
    setOpenSheet(choice);
  }

  function getSheetProps(choice: Decision) {
    return {
      isOpen: openSheet === choice && canDecide,
      onClose: () => setOpenSheet(current => (current === choice ? null : current)),
      isBusy: decision.isPending,
      error: decision.error,
    };
  }

  function decideRequest(body: Schemas['VerificationDecision']) {
    decision.mutate(body, {
      onSuccess: ({ status, nextRequestId }) => {
        showToast(`${request.displayName} ${status === 'approved' ? 'approved' : 'rejected'}.`);
        setOpenSheet(null);
        onAdvance(nextRequestId);
      },
    });
  }

  const decisionButtons = (
    <>
      <OfflineHint />
      <Row gap="sm">
        <Button
          label="Reject"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => chooseDecision('reject')}
          style={styles.button}
        />
        <Button
          label="Approve"
          isDisabled={!isOnline}
          onPress={() => chooseDecision('approve')}
          style={styles.button}
        />
      </Row>
    </>
  );
  const skipButton = canDecide && request.nextRequestId && (
    <Touchable
      aria-label="Skip to the next request"
      onPress={openNextRequest}
      style={styles.skipButton}
    >
      <Text variant="headerAction" color="primary">
        Skip
      </Text>
    </Touchable>
  );

  return (
    <Screen
      header={<Header title={TITLE} trailing={skipButton} />}
      background="grouped"
      onRefresh={onRefresh}
      footer={
        canDecide ? (
          decisionButtons
        ) : (
          <Button
            label={request.nextRequestId ? 'Next request' : 'Back to the queue'}
            onPress={openNextRequest}
          />
        )
      }
    >
      <ApplicantDetails request={request} />
      <Notice
        {...(isOwnRequest && request.status === 'pending'
          ? OWN_REQUEST_NOTICE
          : STATUS_NOTICES[request.status])}
      />
      <ConfirmSheet
        {...getSheetProps('approve')}
        icon="badge-check"
        title={`Approve ${request.displayName}?`}
        message="She can buy, sell and message straight away. Her selfie and ID photo are deleted."
        confirmLabel="Approve member"
        onConfirm={() => decideRequest({ decision: 'approve' })}
      />
      <ReasonSheet
        {...getSheetProps('reject')}
        title={`Reject ${request.displayName}?`}
        message="She sees this reason and can try again."
        presets={REJECT_PRESETS}
        confirmLabel="Reject request"
        onConfirm={reason => decideRequest({ decision: 'reject', reason })}
      />
    </Screen>
  );
}

export function VerificationReviewScreen({ navigation, route }: ScreenProps<'VerificationReview'>) {
  const query = useVerificationRequestQuery(route.params.requestId);
  return (
    <QueryScreen query={query} title={TITLE} skeleton={<ApplicantSkeleton />}>
      {request => (
        <RequestReview
          key={request.id}
          request={request}
          onRefresh={query.refetch}
          onAdvance={requestId =>
            requestId ? navigation.setParams({ requestId }) : navigation.goBack()
          }
        />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  skipButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
