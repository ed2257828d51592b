import { byName, keyOf } from '@ironcue/domain/import/cells/text';
import type { SetKind } from '@ironcue/domain/records/set-entry';

const KINDS = byName<SetKind>({
  normal: 'normal',
  warmup: 'W, warm-up',
  drop: 'D, drop, drop set',
  failure: 'F, failure'
});

export function kindOf(label: string): SetKind | undefined {
  return label === ''
    ? 'normal'
    : (KINDS.get(label) ?? KINDS.get(keyOf(label)));
}
