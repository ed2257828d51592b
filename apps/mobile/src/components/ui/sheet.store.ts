import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface SheetRequest<Result> {
  title: string;
  /**
   * `fit` is as high as its content. `form` is too, but a stray tap or swipe
   * does not close it. `tall` fills the screen, and its content pads and
   * scrolls itself.
   */
  variant?: 'fit' | 'form' | 'tall';
  /** Called once: keep state, and read live data, inside what it returns. */
  render(close: (result?: Result) => void): ReactNode;
}

export interface OpenSheet extends Required<
  Omit<SheetRequest<unknown>, 'render'>
> {
  id: number;
  content: ReactNode;
  closing: boolean;
  dismiss(): void;
}

export const useSheets = create<OpenSheet[]>(() => []);

export const InSheetContext = createContext(false);

let lastId = 0;

/** Resolves with what the content closes it with, or undefined if dismissed. */
export function openSheet<Result = void>({
  title,
  variant = 'fit',
  render
}: SheetRequest<Result>): Promise<Result | undefined> {
  const id = ++lastId;

  Keyboard.dismiss();

  return new Promise(resolve => {
    function close(result?: Result): void {
      Keyboard.dismiss();
      useSheets.setState(
        sheets =>
          sheets.map(sheet =>
            sheet.id === id ? { ...sheet, closing: true } : sheet
          ),
        true
      );
      resolve(result);
    }

    const sheet = {
      id,
      title,
      variant,
      content: render(close),
      closing: false,
      dismiss: () => close()
    };

    useSheets.setState(sheets => [...sheets, sheet], true);
  });
}

export function removeSheet(id: number): void {
  useSheets.setState(sheets => sheets.filter(sheet => sheet.id !== id), true);
}

export function dismissSheets(): void {
  useSheets.getState().forEach(sheet => sheet.dismiss());
}
