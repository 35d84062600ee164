const formatters = new Map<string, Intl.NumberFormat>();

/** Formats an amount in hundredths of `currency`, in the phone's locale. */
export function formatMoney(amountMinor: number, currency: string): string {
  let formatter = formatters.get(currency);
  if (!formatter) {
    formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
    });
    formatters.set(currency, formatter);
  }
  return formatter.format(amountMinor / 100);
}

export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency)
    .replace(/[0٠۰०][.,٫][0٠۰०]{2}/, '')
    .trim();
}

/** Returns 10% of `subtotalMinor`, rounded half up, as the server does. */
export function calculateFeeMinor(subtotalMinor: number): number {
  return Math.floor((subtotalMinor + 5) / 10);
}
