import { draftOf } from '@nameplate/common/drafts';
import { ZERO } from '@nameplate/common/money';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { client } from '../../../api/client';
import { useRecord } from '../../../api/queries';
import { useIsOnline } from '../../../store/connection';
import { figuresOf, needsPreview } from '../../../store/editor/figures';

// Without what is typed letter by letter and changes no price.
const previewRequest = draft =>
  draftOf({ ...draft, paid: ZERO, refund: ZERO, note: '' });

export const previewOf = draft =>
  client.post(`/documents/${draft.id}/preview`, previewRequest(draft));

function useFreeCredit({ type, partyId, storeId }) {
  const enabled = type === 'sale' && Boolean(partyId);
  const { data } = useRecord(`/parties/${partyId}`, undefined, { enabled });
  const here = data?.balances?.find(balance => balance.storeId === storeId);
  return enabled ? here?.credit : undefined;
}

/** The draft's figures: at once from the phone, and from the server where only it can know. */
export function useFigures(draft) {
  const freeCredit = useFreeCredit(draft);
  const enabled = useIsOnline() && needsPreview(draft);
  const { data: preview, isLoading } = useQuery({
    queryKey: [
      `/documents/${draft.id}/preview`,
      enabled && previewRequest(draft),
    ],
    queryFn: () => previewOf(draft),
    enabled,
    gcTime: 0,
  });
  return useMemo(
    () => ({ ...figuresOf(draft, { freeCredit, preview }), isLoading }),
    [draft, freeCredit, preview, isLoading],
  );
}
