import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { useCallback } from 'react';
import { PartyPicker } from '../../../components/pickers/PartyPicker';
import { useEdit } from '../../../store/editor';
import { withParty } from '../../../store/editor/draft';
import { CountReview } from './CountReview';
import { PostDialog } from './PostDialog';

/** One step as a toggle. Closing it leaves alone a later step that is already showing. */
function useStep({ step, setStep }, name) {
  const close = useCallback(
    () => setStep(current => (current === name ? null : current)),
    [setStep, name],
  );
  return { isOpen: step === name, close };
}

/** What each step of `usePosting` shows. */
export function PostingSteps({ draft, figures, posting }) {
  const edit = useEdit();
  const { party } = DOCUMENT_TYPES[draft.type];
  const picking = useStep(posting, 'party');
  const reviewing = useStep(posting, 'review');
  const confirming = useStep(posting, 'confirm');

  function pick(picked) {
    edit(withParty, picked);
    posting.proceed();
  }

  return (
    <>
      {party && (
        <PartyPicker
          toggle={picking}
          type={party}
          storeId={draft.storeId}
          onPick={pick}
        />
      )}
      {posting.review.data && (
        <CountReview
          toggle={reviewing}
          draft={draft}
          preview={posting.review.data}
          onDoubt={posting.stop}
          onAccept={() => posting.setStep('confirm')}
        />
      )}
      <PostDialog
        toggle={confirming}
        draft={draft}
        figures={figures}
        post={posting.post}
      />
    </>
  );
}
