import { afterPaint } from '@/lib/after-paint';
import { create } from 'zustand';

/** Null except from a tick's write to the frame that shows it. */
export const useTicking = create<{ storedId?: string } | null>(() => null);

/**
 * Once its tick is stored, a row gets one frame to itself. The rest of the
 * workout takes three times as long to draw, and follows in the next.
 */
export async function showTickFirst<Result>(
  setId: string,
  storing: Promise<Result>
): Promise<Result> {
  useTicking.setState({}, true);

  try {
    const result = await storing;

    useTicking.setState({ storedId: setId }, true);

    return result;
  } finally {
    afterPaint(() => useTicking.setState(null, true));
  }
}
