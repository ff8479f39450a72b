import { useRef, useState } from 'react';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { useSession } from '../../store/session';

/** The `brief` being chosen, and the `draft` last written, which keeps the brief that it answers. */
export function useCopywriter({ productId, type = 'post', tone = null, text }) {
  const storeId = useSession(session => session.storeId);
  const [brief, setBrief] = useState({ productId, type, tone });
  const [draft, setDraft] = useState(
    text && { ...brief, text, state: 'saved' },
  );
  const takes = useRef(0);

  const writing = useSave(async () => {
    const path = `/ai/marketing${storeId ? `?storeId=${storeId}` : ''}`;
    const written = await api.post(path, { ...brief, take: takes.current });
    takes.current += 1;
    setDraft({ ...brief, text: written.text, state: 'written' });
  });
  const saving = useSave(() => api.post('/ai/marketing/saved', draft), {
    done: 'Text saved',
    onSuccess: () => setDraft(last => ({ ...last, state: 'saved' })),
  });

  return {
    brief,
    draft,
    writing,
    saving,
    changeBrief: change => setBrief({ ...brief, ...change }),
    edit: edited => setDraft({ ...draft, text: edited, state: 'edited' }),
  };
}
