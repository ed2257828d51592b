import { attempt } from '@/components/ui/toast';
import { Mutex } from 'async-mutex';

const underWay = new Mutex();

/** Attempts something such as a start or a finish, ignoring a second tap while it is under way. */
export async function attemptOnce(work: () => Promise<void>): Promise<void> {
  if (!underWay.isLocked()) {
    await underWay.runExclusive(() => attempt(work));
  }
}
