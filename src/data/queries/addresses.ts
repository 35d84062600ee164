import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { type Address, type AddressValues, hasAddressChanges } from '../../domain/addresses';
import { createIdempotencyKey } from '../../domain/idempotency';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { PERSISTED } from './persistence';
import { useInvalidateResources } from './queryClient';

const ADDRESSES_KEY = ['addresses'];

/** All of the member's addresses, the default first. */
export function useAddressesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ADDRESSES_KEY,
    queryFn: async () => readData(await api.GET('/addresses')).items,
    ...PERSISTED,
  });
}

/** Returns a function that shows a saved address at once, then refetches the list. */
function useCacheAddress(): (address: Address) => void {
  const queryClient = useQueryClient();
  const invalidateResources = useInvalidateResources();
  return saved => {
    queryClient.setQueryData<Address[]>(ADDRESSES_KEY, (addresses = []) => {
      const others = addresses.filter(address => address.id !== saved.id);
      return saved.isDefault
        ? [saved, ...others.map(address => ({ ...address, isDefault: false }))]
        : [...others, saved];
    });
    invalidateResources('addresses', 'listings');
  };
}

/** Replaces the address `addressId`, or adds one without it. A retry never adds a second. */
export function useSaveAddressMutation(addressId?: string) {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  const [idempotencyKey] = useState(createIdempotencyKey);

  function replaceAddress(id: string, body: AddressValues): Promise<Address> {
    const path = { address_id: id };
    return api.PUT('/addresses/{address_id}', { params: { path }, body }).then(readData);
  }

  async function addAddress(body: AddressValues): Promise<Address> {
    const header = { 'Idempotency-Key': idempotencyKey };
    const address = readData(await api.POST('/addresses', { params: { header }, body }));
    // After a lost response, the key returns the address as it was first sent.
    return hasAddressChanges(body, address) ? replaceAddress(address.id, body) : address;
  }

  return useMutation({
    mutationFn: (values: AddressValues) =>
      addressId ? replaceAddress(addressId, values) : addAddress(values),
    onSuccess: useCacheAddress(),
    // The address may have been saved although the response was lost.
    onError: () => invalidateResources('addresses'),
  });
}

export function useDeleteAddressMutation() {
  const api = useApi();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    mutationFn: (addressId: string) =>
      api.DELETE('/addresses/{address_id}', { params: { path: { address_id: addressId } } }),
    onSuccess: () => invalidateResources('addresses', 'listings'),
  });
}
