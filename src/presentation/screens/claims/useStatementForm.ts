import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type DefaultValues, type Path, type Resolver, useForm } from 'react-hook-form';

import type { StatementValues } from '../../../domain/claimForm';
import type { Claim } from '../../../domain/claims';
import { useDraft } from '../../../store/drafts';
import { showFieldErrors } from '../../hooks/formErrors';
import { useDeleteDraft } from '../../hooks/useDeleteDraft';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';

interface Options<Values extends StatementValues, Output> {
  draftKey: string;
  emptyValues: Values;
  resolver: Resolver<Values, unknown, Output>;
  sendStatement(values: NoInfer<Output>): Promise<Claim>;
  /** Not called if the member has left the screen in the meantime. */
  onSent(claim: Claim): void;
}

/**
 * The form of a claim or a reply, with the props of its `SubmitFooter` and `ConfirmSheet`. Its
 * draft is kept until the server has stored it.
 */
export function useStatementForm<Values extends StatementValues, Output>({
  draftKey,
  emptyValues,
  resolver,
  sendStatement,
  onSent,
}: Options<Values, Output>) {
  const navigation = useNavigation();
  const { getDraft, saveDraft } = useDraft<Values>(draftKey);
  const deleteDraft = useDeleteDraft(draftKey);
  const [error, setError] = useState<unknown>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm<Values, unknown, Output>({
    resolver,
    defaultValues: (getDraft() ?? emptyValues) as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // `name` is absent when the form's state changes without an edit, as on submit.
        callback: ({ name, values }) => name && saveDraft(values),
      }),
    [form, saveDraft],
  );

  const sendForm = useExclusiveAction(
    form.handleSubmit(async values => {
      setError(null);
      try {
        const claim = await sendStatement(values);
        deleteDraft();
        if (navigation.isFocused()) {
          onSent(claim);
        }
      } catch (sendError) {
        if (!showFieldErrors(form, sendError, { photoUrls: 'photos' as Path<Values> })) {
          setError(sendError);
        }
      }
    }),
  );

  const submission = {
    onSubmit: form.handleSubmit(() => setIsConfirming(true)),
    error,
    isSubmitting: form.formState.isSubmitting,
  };
  // The sheet closes first, so that progress and errors appear on the form.
  const confirmation = {
    isOpen: isConfirming,
    onClose: () => setIsConfirming(false),
    onConfirm() {
      setIsConfirming(false);
      sendForm();
    },
  };
  return { form, submission, confirmation };
}
