import type { DemoRecord } from '@dev/server/demo/demo-account';
import type { templateItemSchema } from '@ironcue/domain/records/template';
import type { z } from 'zod';

/** A template's item, and how the demo lifter fares at it. */
export interface Movement extends Omit<
  z.input<typeof templateItemSchema>,
  'order'
> {
  /** In kg, or in seconds for timed and distance work. */
  load: { start: number; weekly: number; step: number };
  warmsUp?: true;
  /** How the last set sometimes goes. */
  finisher?: 'drop' | 'failure';
}

export interface Routine {
  id: string;
  name: string;
  movements: Movement[];
}

export function templateRecord({ id, name, movements }: Routine): DemoRecord {
  const items = movements.map((movement, order) => ({ ...movement, order }));

  return { resource: 'templates', id, data: { name, items } };
}
