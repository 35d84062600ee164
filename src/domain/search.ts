import { z } from 'zod/v3';

import type { Limits } from '../types/api';
import { type Category, CATEGORY_LABELS, type Condition, CONDITION_LABELS } from './listings';
import { formatPriceInput, parsePriceMinor } from './price';
import { countCharacters, normalizeLine } from './text';

const MAX_RECENT_SEARCH_COUNT = 6;

/** The filters of a search, named as the API's query parameters. */
export interface SearchFilters {
  category?: Category[];
  condition?: Condition;
  minPriceMinor?: number;
  maxPriceMinor?: number;
  city?: string;
}

export interface FilterFormValues {
  category: Category[];
  condition: Condition | 'any';
  minPrice: string;
  maxPrice: string;
  city: string;
}

export function createFilterFormValues(filters: SearchFilters): FilterFormValues {
  const formatBound = (bound?: number) => (bound === undefined ? '' : formatPriceInput(bound));
  return {
    category: filters.category ?? [],
    condition: filters.condition ?? 'any',
    minPrice: formatBound(filters.minPriceMinor),
    maxPrice: formatBound(filters.maxPriceMinor),
    city: filters.city ?? '',
  };
}

export function createFilterSchema(limits: Limits) {
  return z.custom<FilterFormValues>().transform((values, context): SearchFilters => {
    function addIssue(field: keyof FilterFormValues, message: string) {
      context.addIssue({ code: 'custom', path: [field], message });
    }

    function parseBound(field: 'minPrice' | 'maxPrice'): number | undefined {
      if (!values[field].trim()) {
        return undefined;
      }
      const result = parsePriceMinor(values[field]);
      if (result.error !== undefined) {
        addIssue(field, result.error);
        return undefined;
      }
      return Math.min(result.priceMinor, limits.maxPriceMinor);
    }

    const minPriceMinor = parseBound('minPrice');
    const maxPriceMinor = parseBound('maxPrice');
    if ((minPriceMinor ?? 0) > (maxPriceMinor ?? Infinity)) {
      addIssue('maxPrice', 'This is below the lowest price.');
    }
    const city = normalizeLine(values.city);
    if (countCharacters(city) > limits.maxCityLength) {
      addIssue('city', `Use at most ${limits.maxCityLength} characters.`);
    }
    return {
      category: values.category,
      condition: values.condition === 'any' ? undefined : values.condition,
      minPriceMinor,
      maxPriceMinor,
      city: city || undefined,
    };
  });
}

export interface ActiveFilter {
  label: string;
  /** The filters that remain when this one is removed. */
  remainingFilters: SearchFilters;
}

function formatPriceRange(
  { minPriceMinor, maxPriceMinor }: SearchFilters,
  formatMoney: (amountMinor: number) => string,
): string | undefined {
  if (minPriceMinor === undefined) {
    return maxPriceMinor === undefined ? undefined : `Up to ${formatMoney(maxPriceMinor)}`;
  }
  return maxPriceMinor === undefined
    ? `From ${formatMoney(minPriceMinor)}`
    : `${formatMoney(minPriceMinor)} – ${formatMoney(maxPriceMinor)}`;
}

export function listActiveFilters(
  filters: SearchFilters,
  formatMoney: (amountMinor: number) => string,
): ActiveFilter[] {
  const { category: categories = [], condition, city } = filters;
  const activeFilters: ActiveFilter[] = [];

  function addFilter(label: string | undefined, removal: SearchFilters) {
    if (label) {
      activeFilters.push({ label, remainingFilters: { ...filters, ...removal } });
    }
  }

  for (const category of categories) {
    addFilter(CATEGORY_LABELS[category], {
      category: categories.filter(other => other !== category),
    });
  }
  addFilter(condition && CONDITION_LABELS[condition], { condition: undefined });
  addFilter(formatPriceRange(filters, formatMoney), {
    minPriceMinor: undefined,
    maxPriceMinor: undefined,
  });
  addFilter(city, { city: undefined });
  return activeFilters;
}

/** Puts `text` first, in place of any earlier entry that differs only in letter case. */
export function addRecentSearch(recentSearches: string[], text: string): string[] {
  const otherSearches = recentSearches.filter(other => other.toLowerCase() !== text.toLowerCase());
  return [text, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
