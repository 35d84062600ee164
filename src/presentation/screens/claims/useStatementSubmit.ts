import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';

import type { StatementValues } from '../../../domain/claimForm';
import type { Claim } from '../../../domain/claims';
import { showFieldErrors } from '../../hooks/formErrors';
import { useStatementDraft } from './useStatementDraft';

interface Options<Output> {
  draftKey: string;
  sendStatement(values: Output): Promise<Claim>;
  /** Not called if the member has left the screen in the meantime. */
  onSent(claim: Claim): void;
}

/** Submits a claim or a reply. The draft is deleted only after the server has stored it. */
export function useStatementSubmit<Values extends StatementValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { draftKey, sendStatement, onSent }: Options<Output>,
) {
  const navigation = useNavigation();
  const { deleteDraft } = useStatementDraft(draftKey);
  const [error, setError] = useState<unknown>(null);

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

  return { onSubmit, error, isSubmitting: form.formState.isSubmitting };
}
