import { useEffect } from 'react';

/** Ctrl+Z or ⌘Z, outside the fields, which undo their own typing. */
export function useUndoKey(undo: (() => void) | undefined): void {
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      const typing = (event.target as Element).matches('input, textarea');

      if (event.key === 'z' && (event.ctrlKey || event.metaKey) && !typing) {
        event.preventDefault();
        undo?.();
      }
    }

    document.addEventListener('keydown', onKey);

    return () => document.removeEventListener('keydown', onKey);
  }, [undo]);
}
