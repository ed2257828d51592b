import { dismissSheets } from '@/components/ui/sheet.store';
import { useEffect, useRef } from 'react';

/** Pass it what awaits a sheet: the sheet then closes when its opener goes, as on unlinking. */
export function useOwnedSheets(): <Result>(
  answer: Promise<Result>
) => Promise<Result> {
  const waiting = useRef(false);

  useEffect(
    () => () => {
      if (waiting.current) {
        dismissSheets();
      }
    },
    []
  );

  return answer => {
    waiting.current = true;

    return answer.finally(() => {
      waiting.current = false;
    });
  };
}
