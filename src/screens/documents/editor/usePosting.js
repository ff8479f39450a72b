import { useState } from 'react';
import { postOrQueue } from '../../../api/posting';
import { useSave } from '../../../api/useSave';
import { useIsOnline } from '../../../store/connection';
import { useEditorStore } from '../../../store/editor';
import { faultIn, mayLackStock } from '../../../store/editor/faults';
import { needsParty, settled } from '../../../store/editor/figures';
import { isCount } from '../../../store/editor/lines';
import { hideToast, showError } from '../../../utils/toast';
import { previewOf } from './useFigures';

/**
 * Leads from the main button to a posted or queued document, through those steps
 * that apply: 'party' if one is missing, a count's 'review', and 'confirm'.
 */
export function usePosting(draft, figures) {
  const store = useEditorStore();
  const isOnline = useIsOnline();
  const [step, setStep] = useState(null);

  function stop(refusal) {
    setStep(null);
    store.getState().refuse(refusal);
  }

  const review = useSave(() => previewOf(draft), {
    onSuccess: () => setStep('review'),
    onError: stop,
  });
  // From the store, which already has a party that was picked a moment ago.
  const post = useSave(
    () => postOrQueue(settled(store.getState().draft, figures)),
    { onSuccess: () => setStep('confirm'), onError: stop },
  );

  function proceed() {
    // It may still be showing why the last try failed.
    hideToast();
    if (!isOnline) post.mutate();
    else if (isCount(draft)) review.mutate();
    else setStep('confirm');
  }

  function begin() {
    const isServersCall =
      isOnline && (figures.isLoading || mayLackStock(draft));
    const fault = !isServersCall && faultIn(draft, figures);
    if (fault) {
      showError(fault.message);
      stop(fault);
    } else if (needsParty(draft, figures)) {
      setStep('party');
    } else {
      proceed();
    }
  }

  const isPreparing = review.isPending || (post.isPending && !step);
  return { step, setStep, begin, proceed, stop, review, post, isPreparing };
}
