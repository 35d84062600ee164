// The server's tests read the same table, which keeps the two normalizations equal.
import textCases from '../../server/tests/robustness/text_cases.json';
import { countCharacters, normalizeLine, normalizeText } from './text';

describe.each(textCases)('text with $name', ({ input, text, line, characterCount }) => {
  it('is normalized', () => {
    expect(normalizeText(input)).toBe(text);
  });

  it('is normalized to one line', () => {
    expect(normalizeLine(input)).toBe(line);
  });

  it('is counted in code points', () => {
    expect(countCharacters(input)).toBe(characterCount);
  });
});
