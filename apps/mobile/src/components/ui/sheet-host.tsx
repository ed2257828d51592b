import { Button } from '@/components/ui/button';
import { Covered } from '@/components/ui/covered';
import { dismissSheets, useSheets } from '@/components/ui/sheet.store';
import { Awaited, later, type AwaitedProps } from '@/later/later';
import { useDismissKey } from '@/lib/use-dismiss-key';
import { t } from 'i18next';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { View } from 'react-native';

function clearSheets(): void {
  dismissSheets();
  useSheets.setState([], true);
}

function AwaitedSheet({ retry }: AwaitedProps): ReactNode {
  useDismissKey(clearSheets);

  return (
    <View className="absolute inset-0 justify-end bg-scrim">
      <View
        role="dialog"
        aria-modal
        aria-label={t('common.appName')}
        className="w-full max-w-[560px] gap-4 self-center rounded-t-sheet bg-surface py-4"
      >
        <Awaited retry={retry} />
        <Button
          variant="link"
          label={t('common.close')}
          onPress={clearSheets}
        />
      </View>
    </View>
  );
}

const Sheet = later('Sheet', AwaitedSheet);

/** Draws the open sheets over its children. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  // Sheets left by an earlier host belong to an account that is now closed.
  const [inherited] = useState(() => useSheets.getState().map(({ id }) => id));
  const sheets = useSheets().filter(({ id }) => !inherited.includes(id));
  const top = sheets.findLast(({ closing }) => !closing);

  useEffect(() => clearSheets, []);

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
