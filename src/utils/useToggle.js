import { useMemo, useState } from 'react';

/** Whether a sheet or dialog is showing. Give the result to it as `toggle`. */
export function useToggle() {
  const [isOpen, setIsOpen] = useState(false);
  const actions = useMemo(
    () => ({ open: () => setIsOpen(true), close: () => setIsOpen(false) }),
    [],
  );
  return { isOpen, ...actions };
}
