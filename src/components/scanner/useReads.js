import { cleanCode } from '@nameplate/common/text';
import { useEffect, useEffectEvent, useState } from 'react';
import { Vibration } from 'react-native';

const READS_SHOWN = 3;
const BUZZ_MS = { good: 40, waiting: 150, bad: 400 };

/**
 * Hands codes to `onCode` one at a time and in order, so that a quick scanner's
 * serial never overtakes the barcode before it. `reads` are the latest outcomes.
 */
export function useReads(onCode) {
  const [waiting, setWaiting] = useState([]);
  const [reads, setReads] = useState([]);

  function report(outcome) {
    Vibration.vibrate(BUZZ_MS[outcome.tone]);
    setReads(earlier => [
      { ...outcome, id: (earlier[0]?.id ?? 0) + 1 },
      ...earlier.slice(0, READS_SHOWN - 1),
    ]);
  }

  const handOver = useEffectEvent(async ({ code }) => {
    try {
      report(await onCode(code));
    } catch (error) {
      report({ tone: 'bad', message: error.message });
    }
    setWaiting(entries => entries.slice(1));
  });

  const [next] = waiting;
  useEffect(() => {
    if (next) handOver(next);
  }, [next]);

  function read(text) {
    // An object, so that the same code twice in a row is still two entries.
    const entry = { code: cleanCode(text) };
    if (entry.code) setWaiting(entries => [...entries, entry]);
  }

  return { reads, read, report, isBusy: Boolean(next) };
}
