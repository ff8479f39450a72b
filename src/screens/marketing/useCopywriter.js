import { useRef, useState } from 'react';
import { askAboutStore } from '../../api/ai';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';

/** The `brief` being chosen, and the `draft` last written, which keeps the brief that it answers. */
export function useCopywriter({ productId, type = 'post', tone = null, text }) {
  const [brief, setBrief] = useState({ productId, type, tone });
  const [draft, setDraft] = useState(
    text && { ...brief, text, state: 'saved' },
  );
  const takes = useRef(0);

  const writing = useSave(async () => {
    const written = await askAboutStore('/ai/marketing', {
      ...brief,
      take: takes.current,
    });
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
