import { WRITING_SINCE } from '@/db/health-queue';
import type { LocalStore, LocalValue, StoreQuery } from '@/db/store.types';
import { localTopic } from '@/db/topics';
import type { Access } from '@/services/health/health-store';
import { z } from 'zod';

const troubleSchema = z.union([
  z.object({ kind: z.literal('denied') }),
  z.object({
    kind: z.enum(['quota', 'failed']),
    failures: z.int(),
    retryAt: z.string()
  })
]);

const lastImportSchema = z.object({
  at: z.string(),
  cursor: z.string().nullable(),
  /** Whether the store showed any workout from another app. */
  found: z.boolean()
});

const writtenSchema = z.object({
  startedAt: z.string(),
  endedAt: z.string(),
  version: z.number(),
  /** What the store holds. Null from the start of a write until its end. */
  content: z.string().nullable()
});

const recordingSchema = z.object({
  id: z.string(),
  startedAt: z.string(),
  endedAt: z.string()
});

export type Recording = z.output<typeof recordingSchema>;
export type Trouble = z.output<typeof troubleSchema>;
export type LastImport = z.output<typeof lastImportSchema>;
export type Written = z.output<typeof writtenSchema>;

function slot<Value>(
  name: string,
  schema: z.ZodType<Value>
): LocalValue<Value | null> {
  return { key: `health/${name}`, schema: schema.nullable(), initial: null };
}

/** When each switch was turned on. Null while it is off. */
export const ON_SINCE = {
  read: slot('reading-since', z.string()),
  write: WRITING_SINCE
};

export const TROUBLE = {
  read: slot('read-trouble', troubleSchema),
  write: slot('write-trouble', troubleSchema)
};

export const LAST_IMPORT = slot('last-import', lastImportSchema);

/** Other apps' workouts whose heart rate may still be arriving. */
export const RECENT = slot('recent', z.array(recordingSchema));

export function writtenSlot(sessionId: string): LocalValue<Written | null> {
  return slot(`written/${sessionId}`, writtenSchema);
}

export interface SwitchState {
  on: boolean;
  trouble: Trouble | null;
}

export interface HealthState extends Record<Access, SwitchState> {
  lastImport: LastImport | null;
}

export async function readSwitch(
  { local }: LocalStore,
  access: Access
): Promise<SwitchState> {
  return {
    on: (await local.get(ON_SINCE[access])) !== null,
    trouble: await local.get(TROUBLE[access])
  };
}

export const healthStateQuery: StoreQuery<HealthState> = {
  key: ['health'],
  topics: [
    ...Object.values(ON_SINCE),
    ...Object.values(TROUBLE),
    LAST_IMPORT
  ].map(localTopic),
  read: async store => ({
    read: await readSwitch(store, 'read'),
    write: await readSwitch(store, 'write'),
    lastImport: await store.local.get(LAST_IMPORT)
  })
};
