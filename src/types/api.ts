import type { components } from './schema';

/** Every request and response body, by its name in `server/openapi.json`. */
export type Schemas = components['schemas'];

export type User = Schemas['UserResponse'];
export type Config = Schemas['ConfigResponse'];
export type Limits = Schemas['Limits'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
