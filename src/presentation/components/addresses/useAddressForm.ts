import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useConfig } from '../../../data/queries/config';
import { type AddressValues, createAddressSchema } from '../../../domain/addresses';

export function useAddressForm(defaultValues: AddressValues) {
  return useForm({ defaultValues, resolver: zodResolver(createAddressSchema(useConfig())) });
}
