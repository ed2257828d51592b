import { useEffect } from 'react';

/** The Escape key, heard while capturing because inputs stop it bubbling. */
export function useDismissKey(dismiss: (() => void) | undefined): void {
  useEffect(() => {
    function onKey({ key }: KeyboardEvent): void {
      if (key === 'Escape') {
        dismiss?.();
      }
    }

    document.addEventListener('keydown', onKey, true);

    return () => document.removeEventListener('keydown', onKey, true);
  }, [dismiss]);
}
