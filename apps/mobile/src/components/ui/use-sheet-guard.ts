import { createContext, use, useEffect } from 'react';

export const SheetGuardContext = createContext<
  ((unsaved: boolean) => void) | null
>(null);

/** In a `form` sheet: asks before Close or Back drops unsaved changes. */
export function useSheetGuard(unsaved: boolean): void {
  const report = use(SheetGuardContext);

  useEffect(() => report?.(unsaved), [report, unsaved]);
}
