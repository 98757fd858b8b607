import { DISCOVER_SEARCH_LENGTH } from '@wardroom/contracts/discovery';
import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 250;

/** `text` once typing pauses, trimmed and cut to the length that the server accepts. */
export function useDebouncedSearch(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return Array.from(debouncedText.trim()).slice(0, DISCOVER_SEARCH_LENGTH.max).join('');
}
