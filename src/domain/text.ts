// C0 and C1 controls other than tab and newline, the byte order mark and unpaired surrogates.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\x00-\x08\x0b-\x1f\x7f-\x9f\ufeff\ud800-\udfff]/gu;

/** Composes to NFC, drops control characters and trims, as the server does. */
export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Counts code points after normalization, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

// The code point of zero in Arabic-Indic, Persian, Devanagari, Bengali and full-width digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

export function convertDigitsToAscii(text: string): string {
  return text.replace(/[^ -~]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Keeps `text` on one line, with no-break spaces and a word joiner after each dash. */
export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00a0').replace(/[-–]/g, '$&\u2060');
}

/** Formats as in "1 item" and "3 items", with a no-break space after the number. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()}\u00a0${count === 1 ? singular : plural}`;
}
