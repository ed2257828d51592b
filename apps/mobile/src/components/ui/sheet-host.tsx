import { Covered } from '@/components/ui/covered';
import { Sheet } from '@/components/ui/sheet';
import { dismissSheets, useSheets } from '@/components/ui/sheet.store';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode
} from 'react';

/** Draws the open sheets over its children. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  // Sheets left by an earlier host belong to an account that is now closed.
  const [inherited] = useState(() => useSheets.getState().map(({ id }) => id));
  const sheets = useSheets().filter(({ id }) => !inherited.includes(id));
  const top = sheets.findLast(({ closing }) => !closing);

  useEffect(
    () => () => {
      dismissSheets();
      useSheets.setState([], true);
    },
    []
  );

  return (
    <>
      <Covered covered={Boolean(top)} className="flex-1">
        {children}
      </Covered>
      {sheets.map(sheet => (
        <Sheet key={sheet.id} sheet={sheet} onTop={sheet === top} />
      ))}
    </>
  );
}
