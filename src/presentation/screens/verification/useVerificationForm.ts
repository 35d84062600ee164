import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useConfig } from '../../../data/queries/config';
import { useMe } from '../../../data/queries/me';
import { useSubmitVerificationMutation } from '../../../data/queries/verification';
import { formatPhone } from '../../../domain/phones';
import {
  createVerificationSchema,
  type VerificationInput,
  type VerificationValues,
} from '../../../domain/verification';
import { useDraft } from '../../../store/drafts';
import { showFieldErrors } from '../../hooks/formErrors';
import { useDeletePhotoFiles } from '../../hooks/useDeletePhotoFiles';

type VerificationDraft = Omit<VerificationInput, 'selfie' | 'idPhoto'>;

/** The typed details are kept as a draft. The photos are deleted from the phone with the form. */
export function useVerificationForm() {
  const config = useConfig();
  const me = useMe();
  const { getDraft, saveDraft, clearDraft } = useDraft<VerificationDraft>('verification');
  const deletePhotoFiles = useDeletePhotoFiles();
  const { mutateAsync: submitVerification } = useSubmitVerificationMutation();
  const [submissionError, setSubmissionError] = useState<unknown>(null);
  const form = useForm<VerificationInput, unknown, VerificationValues>({
    resolver: zodResolver(createVerificationSchema(config)),
    defaultValues: {
      displayName: me.displayName ?? '',
      birthDate: me.birthDate ?? '',
      phone: formatPhone(me.phone ?? me.authSubject ?? '', config.phoneRegion),
      declaredWoman: false,
      ...getDraft(),
      selfie: null,
      idPhoto: null,
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // `name` is absent when a submit ends, which must not restore the cleared draft.
        callback: ({ name, values: { displayName, birthDate, phone, declaredWoman } }) =>
          name && saveDraft({ displayName, birthDate, phone, declaredWoman }),
      }),
    [form, saveDraft],
  );

  const deletePhotos = useEffectEvent(() =>
    deletePhotoFiles(form.getValues(['selfie', 'idPhoto']).filter(photo => photo !== null)),
  );
  useEffect(
    () => () => {
      deletePhotos();
    },
    [],
  );

  const submitForm = form.handleSubmit(async values => {
    setSubmissionError(null);
    try {
      await submitVerification(values);
      clearDraft();
    } catch (error) {
      if (!showFieldErrors(form, error, { selfieUrl: 'selfie', idPhotoUrl: 'idPhoto' })) {
        setSubmissionError(error);
      }
    }
  });

  return { form, submitForm, submissionError };
}
