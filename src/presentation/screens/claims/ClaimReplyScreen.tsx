import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';

import { useClaimQuery, useReplyToClaimMutation } from '../../../data/queries/claims';
import { useConfig } from '../../../data/queries/config';
import {
  createReplySchema,
  REPLY_DRAFT_PREFIX,
  type StatementValues,
} from '../../../domain/claimForm';
import type { Claim } from '../../../domain/claims';
import { REASON_WORDING } from '../../components/claims/reasons';
import { StatementCard } from '../../components/claims/StatementCard';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormPhotosField } from '../../components/photos/FormPhotosField';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { ReplyFormSkeleton } from './ClaimFormSkeleton';
import { ClosedForm } from './ClosedForm';
import { DraftHeader } from './DraftHeader';
import { SubmitFooter } from './SubmitFooter';
import { useStatementForm } from './useStatementForm';

const TITLE = 'Reply to the claim';
const EMPTY_REPLY: StatementValues = { text: '', photos: [] };

interface FormProps {
  claim: Claim;
  draftKey: string;
  onSent(): void;
}

function ReplyForm({ claim, draftKey, onSent }: FormProps) {
  const { limits } = useConfig();
  const { mutateAsync: sendStatement } = useReplyToClaimMutation(claim.id);
  const { form, submission, confirmation } = useStatementForm({
    draftKey,
    emptyValues: EMPTY_REPLY,
    resolver: zodResolver(createReplySchema(limits)),
    sendStatement,
    onSent,
  });

  return (
    <Screen
      header={
        <DraftHeader title={TITLE} draftKey={draftKey} isSubmitting={submission.isSubmitting} />
      }
      submitCount={form.formState.submitCount}
      footer={<SubmitFooter label="Send reply" {...submission} />}
    >
      <StatementCard
        title={`Buyer’s report · ${REASON_WORDING[claim.reason].label}`}
        statement={claim}
        photoLabel="Buyer’s photo"
        isOutlined
      />
      <FormTextField
        control={form.control}
        name="text"
        label="Your reply"
        placeholder="How was the item when you packed it?"
        hint="You can reply once. The buyer and our team will see it."
        multiline
        characterLimit={limits.maxClaimTextLength}
      />
      <FormPhotosField
        control={form.control}
        name="photos"
        label="Photos (optional)"
        subject="the item"
        hint="Photos from before pickup help most: the item, and how you packed it."
        maxCount={limits.maxClaimPhotoCount}
      />
      <ConfirmSheet
        {...confirmation}
        icon="send"
        title="Send your reply?"
        message={`You can reply once about “${claim.order.title}”, and can’t change it later.`}
        confirmLabel="Yes, send it"
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}

export function ClaimReplyScreen({ navigation, route }: ScreenProps<'ClaimReply'>) {
  const { claimId } = route.params;
  const draftKey = REPLY_DRAFT_PREFIX + claimId;
  const query = useClaimQuery(claimId, { isPolling: useIsFocused() });

  function returnToClaim() {
    navigation.popTo('ClaimDetail', { claimId });
  }

  return (
    <QueryScreen
      query={query}
      title={TITLE}
      leading="close"
      background="plain"
      skeleton={<ReplyFormSkeleton />}
    >
      {claim =>
        claim.allowedActions.includes('reply') ? (
          <ReplyForm claim={claim} draftKey={draftKey} onSent={returnToClaim} />
        ) : (
          <ClosedForm
            headerTitle={TITLE}
            title={claim.reply ? 'We have your reply' : 'This claim has been decided'}
            message={claim.reply ? 'A claim takes one reply.' : 'It no longer takes a reply.'}
            action={{ label: 'View the claim', onPress: returnToClaim }}
          />
        )
      }
    </QueryScreen>
  );
}
