import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** `box` goes on a SearchBox. `q` follows it once typing pauses. */
export function useSearch(initial = '') {
  const [value, onChangeText] = useState(initial);
  const [q, setQ] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { q: q || undefined, box: { value, onChangeText } };
}
