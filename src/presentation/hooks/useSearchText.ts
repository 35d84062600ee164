import { useEffect, useState } from 'react';

import { normalizeLine } from '../../domain/text';

const DEBOUNCE_MS = 300;

/** The state of a search field. `searchText` follows `typedText` after a pause in typing. */
export function useSearchText() {
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearchText(normalizeLine(typedText)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  /** Sets both values without the pause. */
  function applyText(text: string) {
    setTypedText(text);
    setSearchText(normalizeLine(text));
  }

  return { typedText, setTypedText, searchText, applyText };
}
