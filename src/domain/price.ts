import { convertDigitsToAscii } from './text';

export type PriceResult =
  { priceMinor: number; error?: never } | { priceMinor?: never; error: string };

const INVALID_PRICE: PriceResult = { error: 'Enter a price in numbers, like 12.50.' };
// A currency sign, or a code such as "USD", before or after the amount.
const CURRENCY_AFFIXES = /^(?:[a-z]{0,3}[$€£¥₹]|[a-z]{3})|(?:[$€£¥₹]|[a-z]{3})$/gi;
const PLAIN_OR_GROUPED_INTEGER = /^(?:\d*|[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3})$/;

/** Parses a price as people type it, in any common notation, without floating-point arithmetic. */
export function parsePriceMinor(input: string): PriceResult {
  const text = convertDigitsToAscii(input)
    .replace(/[\s'’٬\u200e\u200f]/g, '')
    .replace('٫', '.')
    .replace(CURRENCY_AFFIXES, '');
  if (!/\d/.test(text)) {
    return input.trim() ? INVALID_PRICE : { error: 'Enter a price.' };
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const wholeAmount = text.replace(/[.,]/, '');
    return { error: `“${text}” can be read two ways. Type ${wholeAmount}, or use two decimals.` };
  }
  const [, integerPart, fractionPart = ''] = /^(.*?)(?:[.,](\d{0,2}))?$/.exec(text)!;
  if (!PLAIN_OR_GROUPED_INTEGER.test(integerPart)) {
    return /^\d*[.,]\d{3,}$/.test(text) ? { error: 'Use at most two decimals.' } : INVALID_PRICE;
  }
  return { priceMinor: Number(integerPart.replace(/[.,]/g, '') + fractionPart.padEnd(2, '0')) };
}

const groupedFormat = new Intl.NumberFormat(undefined, { minimumFractionDigits: 2 });

/** Groups the digits of a valid price of 1,000 or more, and returns any other `input` unchanged. */
export function groupPriceDigits(input: string): string {
  const { priceMinor = 0 } = parsePriceMinor(input);
  return priceMinor >= 100_000 ? groupedFormat.format(priceMinor / 100) : input;
}

/** Returns the text that a price field starts with. */
export function formatPriceInput(priceMinor: number): string {
  return (priceMinor / 100).toFixed(2);
}
