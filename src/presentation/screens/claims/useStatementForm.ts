import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type DefaultValues, type Path, type Resolver, useForm } from 'react-hook-form';

import type { StatementValues } from '../../../domain/claimForm';
import type { Claim } from '../../../domain/claims';
import { useDraft } from '../../../store/drafts';
import { showFieldErrors } from '../../hooks/formErrors';
import { useDeleteDraft } from '../../hooks/useDeleteDraft';

interface Options<Values extends StatementValues, Output> {
  draftKey: string;
  emptyValues: Values;
  resolver: Resolver<Values, unknown, Output>;
  sendStatement(values: NoInfer<Output>): Promise<Claim>;
  /** Not called if the member has left the screen in the meantime. */
  onSent(claim: Claim): void;
}

/** The form of a claim or a reply. Its draft is kept until the server has stored it. */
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

  const onSubmit = form.handleSubmit(async values => {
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
  });

  return { form, submission: { onSubmit, error, isSubmitting: form.formState.isSubmitting } };
}
