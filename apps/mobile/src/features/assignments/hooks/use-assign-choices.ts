import type { Assignable } from '@/features/assignments/hooks/use-assignable';
import type { Routes } from '@/lib/routes';
import { useToday } from '@/lib/use-clock';
import type { Client } from '@ironcue/domain/coaching/client';
import { scheduleOf } from '@ironcue/domain/programmes/schedule';
import type { Programme } from '@ironcue/domain/records/programme';
import type { Template } from '@ironcue/domain/records/template';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

export type Kind = 'template' | 'programme';
export type Source = Template | Programme;

interface Picked {
  kind: Kind;
  template?: string;
  programme?: string;
  clientIds: string[];
  date?: string;
  /** The sources there were when the user left to make another. */
  earlierIds?: string[];
}

export interface AssignChoices {
  kind: Kind;
  sources: Source[];
  source: Source | undefined;
  /** Null when users schedule for themselves. */
  clients: Client[] | null;
  date: string;
  /** How many of one person's workouts would be overdue from the start. */
  overdue: number;
  /** Of each record that the assignments would copy. */
  usedIds: Set<string>;
  pick(change: Partial<Picked>): void;
  /** Opens an editor. What is saved there becomes the source. */
  create(): void;
}

function workoutsOf(
  source: Source,
  date: string
): { templateId: string; dueDate: string }[] {
  return 'days' in source
    ? scheduleOf(source, date)
    : [{ templateId: source.id, dueDate: date }];
}

export function useAssignChoices(
  { clientId, templateId, programmeId }: NonNullable<Routes['Assign']>,
  { templates, programmes }: Assignable,
  roster: Client[] | null
): AssignChoices {
  const ownToday = useToday();
  const navigation = useNavigation();
  const [picked, setPicked] = useState<Picked>({
    kind: programmeId ? 'programme' : 'template',
    template: templateId,
    programme: programmeId,
    clientIds: clientId ? [clientId] : []
  });
  const { kind, clientIds, earlierIds } = picked;
  const sources: Source[] = kind === 'template' ? templates : programmes;
  const source =
    sources.find(({ id }) => earlierIds && !earlierIds.includes(id)) ??
    sources.find(({ id }) =>
      picked[kind] ? id === picked[kind] : sources.length === 1
    );
  const clients = roster && roster.filter(({ id }) => clientIds.includes(id));
  // The trainer's today may be over where a client lives.
  const today =
    clients
      ?.map(each => each.today)
      .sort()
      .at(-1) ?? ownToday;
  const date = picked.date ?? (today > ownToday ? today : ownToday);
  const workouts = source ? workoutsOf(source, date) : [];
  const templateIds = new Set(workouts.map(each => each.templateId));
  const exerciseIds = templates
    .filter(({ id }) => templateIds.has(id))
    .flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId));

  return {
    kind,
    sources,
    source,
    clients,
    date,
    overdue: workouts.filter(({ dueDate }) => dueDate < today).length,
    usedIds: new Set(source && [source.id, ...templateIds, ...exerciseIds]),
    pick: change => setPicked(before => ({ ...before, ...change })),
    create() {
      setPicked({
        ...picked,
        [kind]: source?.id,
        earlierIds: [...templates, ...programmes].map(({ id }) => id)
      });
      navigation.navigate(
        kind === 'template' ? 'TemplateEditor' : 'ProgrammeEditor'
      );
    }
  };
}
