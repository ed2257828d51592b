import { attempt } from '@/components/ui/toast';
import {
  MUTED,
  setMuted,
  type AlertKind
} from '@/features/inbox/muted.repository';
import { useStore } from '@/providers/account-context';
import { useLocalValue } from '@/providers/store-query';

export function useAlertSwitch(kind: AlertKind): {
  on: boolean;
  onChange(on: boolean): void;
} {
  const store = useStore();
  const [muted] = useLocalValue(MUTED);

  return {
    on: !muted.includes(kind),
    onChange: on => void attempt(() => setMuted(store, kind, !on))
  };
}
