import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import { serverNow } from '../clock';
import { withFields } from './draft';
import { stampCounts } from './lines';

/**
 * The document being edited, and the server's `refusal` of it until it changes.
 * `edit(operation, ...args)` applies one of this folder's pure operations.
 */
export const createEditor = ({ draft, refusal = null }) =>
  createStore((set, get) => ({
    draft,
    refusal,
    edit(operation, ...args) {
      const before = get().draft;
      const after = operation(before, ...args);
      if (after === before) return;
      set({ draft: stampCounts(after, before, serverNow()), refusal: null });
    },
    refuse: error => set({ refusal: error }),
  }));

/** Each open editor has a store of its own: a sale can be rung up in the middle of a count. */
export const EditorContext = createContext(null);

export const useEditorStore = () => useContext(EditorContext);

export const useEditor = selector => useStore(useEditorStore(), selector);

/** The server's reason, if it is that field that it refused. */
export const useFieldError = field =>
  useEditor(({ refusal }) =>
    refusal?.field === field ? refusal.message : undefined,
  );

export const useEdit = () => useEditor(editor => editor.edit);

/** Binds a control to a field of the draft. */
export function useDraftField(field) {
  const edit = useEdit();
  return {
    value: useEditor(({ draft }) => draft[field]),
    error: useFieldError(field),
    onChange: value => edit(withFields, { [field]: value }),
  };
}
