import { z } from 'zod/v3';

import type { Config, Schemas, User } from '../types/api';
import { createPhoneSchema, formatPhone } from './phones';
import { createTextSchema } from './textSchema';

export type Address = Schemas['AddressResponse'];

export function createAddressSchema({ limits, phoneRegion }: Config) {
  return z.object({
    label: createTextSchema({
      maxLength: limits.maxAddressLabelLength,
      requiredMessage: 'Name this address, such as Home or Work.',
    }),
    line1: createTextSchema({
      maxLength: limits.maxAddressLineLength,
      requiredMessage: 'Enter the street address.',
    }),
    city: createTextSchema({ maxLength: limits.maxCityLength, requiredMessage: 'Enter the city.' }),
    postcode: createTextSchema({
      maxLength: limits.maxPostcodeLength,
      requiredMessage: 'Enter the postcode.',
    }),
    phone: createPhoneSchema(phoneRegion),
    isDefault: z.boolean(),
  });
}

export type AddressValues = z.infer<ReturnType<typeof createAddressSchema>>;

export function createBlankAddressValues(
  user: User,
  phoneRegion: string,
  isFirstAddress: boolean,
): AddressValues {
  return {
    label: isFirstAddress ? 'Home' : '',
    line1: '',
    city: '',
    postcode: '',
    phone: formatPhone(user.phone ?? user.authSubject ?? '', phoneRegion),
    isDefault: isFirstAddress,
  };
}

/** Returns whether saving `values` would change `address`. */
export function hasAddressChanges(values: AddressValues, address: Address): boolean {
  const { isDefault, ...textValues } = values;
  const names = Object.keys(textValues) as (keyof typeof textValues)[];
  return names.some(name => values[name] !== address[name]) || (isDefault && !address.isDefault);
}

/** Formats on two lines, as in "18 Alder Street" and "Austin 73301". */
export function formatAddress({
  line1,
  city,
  postcode,
}: Pick<Address, 'line1' | 'city' | 'postcode'>): string {
  return `${line1}\n${city} ${postcode}`;
}
