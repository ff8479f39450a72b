import { useState } from 'react';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';

/**
 * One tab's `input` and the `lines` proposed for it. `ask` sends an input to the
 * server. The lines are `isCurrent` until the input changes.
 */
export function useProposal(ask) {
  const [input, setInput] = useState('');
  const [answer, setAnswer] = useState(null);

  const reading = useSave(async asked => {
    const { text, lines } = await ask(asked);
    setAnswer({
      asked,
      text,
      lines: lines.map((line, key) => ({ ...line, key })),
    });
  });
  const remembering = useSave(wording =>
    api.put('/ai/order-wordings', wording),
  );

  const editLines = edit =>
    setAnswer(last => ({ ...last, lines: edit(last.lines) }));
  const change = ({ key }, fields) =>
    editLines(lines =>
      lines.map(line => (line.key === key ? { ...line, ...fields } : line)),
    );

  return {
    input,
    setInput,
    text: answer?.text,
    lines: answer?.lines,
    isCurrent: answer?.asked === input,
    isReading: reading.isPending,
    read: (asked = input) => reading.mutate(asked),
    setQty: (line, qty) => change(line, { qty }),
    remove: ({ key }) =>
      editLines(lines => lines.filter(line => line.key !== key)),
    pick(line, product) {
      change(line, { product, productId: product.id, isPicked: true });
      remembering.mutate({ name: line.name, productId: product.id });
    },
    clear() {
      setInput('');
      setAnswer(null);
    },
  };
}
