import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useConfig } from '../../../data/queries/config';
import {
  createListingSchema,
  type ListingDraft,
  type ListingValues,
} from '../../../domain/listingForm';
import { useDraft } from '../../../store/drafts';

export interface DraftOptions {
  /** The values that the draft is laid over. */
  baseValues: ListingValues;
  draftKey: string;
  /** Returns what to keep on the phone, or undefined for nothing. */
  buildDraft(values: ListingValues): ListingDraft | undefined;
}

export interface FieldsProps {
  form: UseFormReturn<ListingValues>;
}

/** A form that starts from its draft and saves it on every change. */
export function useListingForm({ baseValues, draftKey, buildDraft }: DraftOptions) {
  const { getDraft, saveDraft, clearDraft } = useDraft<ListingDraft>(draftKey);
  const [defaultValues] = useState(() => ({ ...baseValues, ...getDraft() }));
  const form = useForm<ListingValues>({
    defaultValues,
    resolver: zodResolver(createListingSchema(useConfig(), baseValues.prepDate)),
    // The first error may be above the first text field, and `Screen` scrolls to it.
    shouldFocusError: false,
  });

  const storeValues = useEffectEvent((values: ListingValues) => {
    const draft = buildDraft(values);
    if (draft) {
      saveDraft(draft);
    } else {
      clearDraft();
    }
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && storeValues(values),
      }),
    [form],
  );

  return form;
}
