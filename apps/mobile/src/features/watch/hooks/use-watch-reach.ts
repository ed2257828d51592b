import { useServices } from '@/providers/services-context';
import type { Reach } from '@ironcue/domain/watch/link';
import { useEffect, useState } from 'react';

/** Undefined until known. */
export function useWatchReach(): Reach | undefined {
  const { watch } = useServices();
  const [reach, setReach] = useState<Reach>();

  useEffect(() => watch.onReach(setReach), [watch]);

  return reach;
}
