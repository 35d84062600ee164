import type { ComponentProps } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { FormPhoto } from '../../../domain/photos';
import { PhotosField } from './PhotosField';

interface Props<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof PhotosField>,
  'photos' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, FormPhoto[]>;
}

/** A `PhotosField` bound to one React Hook Form value. */
export function FormPhotosField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PhotosField
      photos={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
