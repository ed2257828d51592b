import type { LocalStore, LocalValue } from '@/db/store.types';
import type { ServerQuery } from '@/providers/server-query';
import type { Api } from '@/services/api/api';
import {
  assignmentUpdateSchema,
  editedSourceSchema,
  type AssignmentUpdate,
  type EditedSource
} from '@ironcue/domain/coaching/assignment';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

const editSchema = z.object({
  key: z.string(),
  name: z.string(),
  source: editedSourceSchema
});

export type Edit = z.output<typeof editSchema>;

/** Edits whose update could not be offered when they were saved. */
export const WAITING_EDITS: LocalValue<Edit[]> = {
  key: 'waiting-edits',
  schema: z.array(editSchema),
  initial: []
};

const writing = new Mutex();

export async function describeEdit(
  { templates, programmes }: LocalStore,
  source: EditedSource
): Promise<Edit> {
  const { templateId = '', programmeId = '' } = source;
  const record = await (programmeId
    ? programmes.get(programmeId)
    : templates.get(templateId));

  return {
    key: `${templateId}/${programmeId}`,
    name: record?.name ?? '',
    source
  };
}

export function setWaiting(
  { local }: LocalStore,
  edit: Edit,
  waiting: boolean
): Promise<void> {
  return writing.runExclusive(async () => {
    const others = (await local.get(WAITING_EDITS)).filter(
      ({ key }) => key !== edit.key
    );

    await local.set(WAITING_EDITS, waiting ? [...others, edit] : others);
  });
}

export function updateQuery(
  source: EditedSource
): ServerQuery<AssignmentUpdate> {
  return {
    key: ['assignment-update', source],
    read: api =>
      api.request({
        method: 'GET',
        path: '/assignment-updates',
        query: source,
        reply: assignmentUpdateSchema
      })
  };
}

export async function applyUpdate(
  api: Api,
  source: EditedSource
): Promise<void> {
  await api.request({
    method: 'POST',
    path: '/assignment-updates',
    body: source,
    reply: assignmentUpdateSchema
  });
}
