import { z } from 'zod/v3';

import type { Config, Schemas } from '../types/api';
import { createIdempotencyKey } from './idempotency';
import { CATEGORIES, type Category, type Condition, MEMBER_MADE_CATEGORIES } from './listings';
import { formatMoney } from './money';
import { type FormPhoto, getPhotoKey } from './photos';
import { buildPrepDateFields, findPrepDateError } from './prepDate';
import { formatPriceInput, parsePriceMinor, type PriceResult } from './price';
import { createTextSchema } from './textSchema';

export interface ListingValues {
  photos: FormPhoto[];
  title: string;
  category: Category | null;
  condition: Condition | null;
  price: string;
  quantity: number;
  /** The stock that an edit started from. */
  expectedQuantity: number;
  prepDate: string;
  /** Empty until she chooses one, which means her default address. */
  pickupAddressId: string;
  size: string;
  description: string;
}

export type ListingDraft = Partial<ListingValues> & { idempotencyKey?: string };

export const BLANK_LISTING_VALUES: ListingValues = {
  photos: [],
  title: '',
  category: null,
  condition: null,
  price: '',
  quantity: 1,
  expectedQuantity: 0,
  prepDate: '',
  pickupAddressId: '',
  size: '',
  description: '',
};

/** The key of a new listing's draft. Staff have one for each shop that they manage. */
export function getNewListingDraftKey(managedShopId?: string): string {
  return `new-listing:${managedShopId ?? 'mine'}`;
}

/** Followed by the listing's id. */
export const LISTING_EDIT_DRAFT_PREFIX = 'listing-edit:';

/** Returns the condition that a category implies, where members make the items themselves. */
export function getDefaultCondition(category: Category): Condition | null {
  return MEMBER_MADE_CATEGORIES.includes(category) ? 'new' : null;
}

export function parseListingPrice(input: string, { limits, currency }: Config): PriceResult {
  const result = parsePriceMinor(input);
  const { minPriceMinor: min, maxPriceMinor: max } = limits;
  if (result.error === undefined && (result.priceMinor < min || result.priceMinor > max)) {
    return {
      error: `Enter a price from ${formatMoney(min, currency)} to ${formatMoney(max, currency)}.`,
    };
  }
  return result;
}

/** `savedPrepDate` is the date of the listing being edited, which may stay although it is past. */
export function createListingSchema(config: Config, savedPrepDate = '') {
  const { limits } = config;
  return z
    .object({
      photos: z.array(z.custom<FormPhoto>()).min(1, 'Add at least one photo.'),
      title: createTextSchema({
        minLength: limits.minTitleLength,
        maxLength: limits.maxTitleLength,
        requiredMessage: 'Enter a title.',
      }),
      category: z.enum(CATEGORIES).nullable().refine(Boolean, 'Choose a category.'),
      condition: z.enum(['new', 'preloved']).nullable().refine(Boolean, 'Choose New or Pre-loved.'),
      price: z.string().superRefine((input, context) => {
        const { error } = parseListingPrice(input, config);
        if (error) {
          context.addIssue({ code: 'custom', message: error });
        }
      }),
      quantity: z.number(),
      expectedQuantity: z.number(),
      prepDate: z.string(),
      pickupAddressId: z.string(),
      size: createTextSchema({ minLength: 0, maxLength: limits.maxSizeLength }),
      description: createTextSchema({
        minLength: 0,
        maxLength: limits.maxDescriptionLength,
        isMultiline: true,
      }),
    })
    .superRefine(({ category, prepDate }, context) => {
      const isUnchanged = prepDate !== '' && prepDate === savedPrepDate;
      const message = category === 'food' && !isUnchanged && findPrepDateError(prepDate);
      if (message) {
        context.addIssue({ code: 'custom', path: ['prepDate'], message });
      }
    });
}

export function toListingValues(listing: Schemas['ListingResponse']): ListingValues {
  // Staff continue from the price that they proposed.
  const priceMinor = (!listing.isOwner && listing.proposedPriceMinor) || listing.priceMinor;
  return {
    photos: listing.photoUrls.map(url => ({ url })),
    title: listing.title,
    category: listing.category,
    condition: listing.condition,
    price: formatPriceInput(priceMinor),
    quantity: listing.quantity,
    expectedQuantity: listing.quantity,
    prepDate: listing.prepDate ?? '',
    pickupAddressId: listing.pickupAddressId ?? '',
    size: listing.size ?? '',
    description: listing.description,
  };
}

/** Returns whether she has entered anything worth keeping as a draft. */
function hasListingContent(values: ListingValues): boolean {
  const { photos, title, price, size, description } = values;
  return photos.length > 0 || [title, price, size, description].some(text => text.trim() !== '');
}

/**
 * Returns the draft of a new listing. Removing a photo may start a different item, which gets a
 * new idempotency key so that it never replaces a listing published from `previous`.
 */
export function buildNewListingDraft(
  values: ListingValues,
  previous: ListingDraft | undefined,
): ListingDraft | undefined {
  if (!hasListingContent(values)) {
    return undefined;
  }
  const isSameItem = previous?.photos && previous.photos.length <= values.photos.length;
  return {
    ...values,
    idempotencyKey: isSameItem ? previous.idempotencyKey : createIdempotencyKey(),
  };
}

function toComparableValues(values: ListingValues) {
  return {
    ...values,
    photos: values.photos.map(getPhotoKey).join(),
    price: parsePriceMinor(values.price).priceMinor ?? values.price,
    expectedQuantity: null,
  };
}

/** Returns the values that differ from `saved`. A quantity brings its `expectedQuantity`. */
export function pickChangedValues(
  values: ListingValues,
  saved: ListingValues,
): Partial<ListingValues> {
  const [current, previous] = [values, saved].map(toComparableValues);
  const names = (Object.keys(saved) as (keyof ListingValues)[]).filter(
    name => current[name] !== previous[name],
  );
  if (names.includes('quantity')) {
    names.push('expectedQuantity');
  }
  return Object.fromEntries(names.map(name => [name, values[name]]));
}

/** Converts validated values, with the URLs of their photos, to request fields. */
export function buildUpdateRequest(
  { photos, price, prepDate, ...otherValues }: Partial<ListingValues>,
  photoUrls: string[],
): Schemas['UpdateListingRequest'] {
  return {
    ...otherValues,
    ...(photos && { photoUrls }),
    ...(price && { priceMinor: parsePriceMinor(price).priceMinor }),
    ...(prepDate && buildPrepDateFields(prepDate)),
  };
}

export function buildCreateRequest(
  values: ListingValues,
  photoUrls: string[],
): Schemas['CreateListingRequest'] {
  return {
    title: values.title,
    category: values.category!,
    condition: values.condition!,
    priceMinor: parsePriceMinor(values.price).priceMinor!,
    quantity: values.quantity,
    photoUrls,
    pickupAddressId: values.pickupAddressId,
    size: values.size,
    description: values.description,
    ...(values.category === 'food' && buildPrepDateFields(values.prepDate)),
  };
}

/**
 * Returns the edits that `listing` lacks. There are some only when an earlier publish succeeded
 * but its response was lost, so that repeating the idempotency key returned the earlier listing.
 */
export function pickUnpublishedValues(
  values: ListingValues,
  photoUrls: string[],
  listing: Schemas['ListingResponse'],
): Partial<ListingValues> {
  const saved = toListingValues(listing);
  const sentValues = {
    ...values,
    photos: photoUrls.map(url => ({ url })),
    prepDate: values.category === 'food' ? values.prepDate : '',
    // Some may have sold since, so the stock is left as it is.
    quantity: saved.quantity,
  };
  return pickChangedValues(sentValues, saved);
}
