import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Address } from '../../domain/addresses';
import type { Schemas } from '../../types/api';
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

/** Replaces the address `addressId`, or adds a new one without it. */
export function useSaveAddressMutation(addressId?: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['AddressRequest']) =>
      addressId
        ? api
            .PUT('/addresses/{address_id}', { params: { path: { address_id: addressId } }, body })
            .then(readData)
        : api.POST('/addresses', { body }).then(readData),
    onSuccess: useCacheAddress(),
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
