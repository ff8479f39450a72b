import { cleanCode } from '@nameplate/common/text';
import { useImperativeHandle, useRef, useState } from 'react';
import { Vibration } from 'react-native';
import { takingTurns } from '../../utils/turns';

const READS_SHOWN = 3;
const BUZZ_MS = { good: 40, waiting: 150, bad: 400 };

/**
 * Hands codes to `onCode` one at a time and in order, so that a quick scanner's
 * serial never overtakes the barcode before it. `reads` are the latest outcomes.
 */
export function useReads(onCode) {
  const [inTurn] = useState(takingTurns);
  const [waitingCount, setWaitingCount] = useState(0);
  const [reads, setReads] = useState([]);

  // Empty once the scanner has closed, which drops the codes that still wait.
  const taker = useRef(null);
  useImperativeHandle(taker, () => onCode);

  function report(outcome) {
    Vibration.vibrate(BUZZ_MS[outcome.tone]);
    setReads(earlier => [
      { ...outcome, id: (earlier[0]?.id ?? 0) + 1 },
      ...earlier.slice(0, READS_SHOWN - 1),
    ]);
  }

  async function handOver(code) {
    try {
      if (taker.current) report(await taker.current(code));
    } catch (error) {
      report({ tone: 'bad', message: error.message });
    }
    setWaitingCount(count => count - 1);
  }

  function read(text) {
    const code = cleanCode(text);
    if (!code) return;
    setWaitingCount(count => count + 1);
    inTurn(() => handOver(code));
  }

  return { reads, read, report, isBusy: waitingCount > 0 };
}
