import { localQuery } from '@/db/topics';
import { draftSlot, type DraftSlot } from '@/features/drafts/drafts.repository';
import {
  useNamedDraft,
  type NamedDraft
} from '@/features/drafts/hooks/use-named-draft';
import { programmeQuery } from '@/features/programmes/programmes.repository';
import { templatesQuery } from '@/features/templates/templates.repository';
import { useStoreQuery } from '@/providers/store-query';
import {
  changesAnything,
  programmeDraftOf,
  programmeDraftSchema,
  type ProgrammeDraft
} from '@ironcue/domain/programmes/draft';
import type { ProgrammeData } from '@ironcue/domain/records/programme';
import type { Template } from '@ironcue/domain/records/template';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

const BLANK: ProgrammeData = {
  name: '',
  weeks: 1,
  days: [],
  deloadWeeks: [],
  source: 'manual'
};

export interface ProgrammeSource {
  /** Where it is saved. */
  id: string;
  /** Null for a new programme. */
  programmeId: string | null;
  stored: ProgrammeData | null;
  storedTemplates: Template[];
  slot: DraftSlot<ProgrammeDraft> | null;
  kept: ProgrammeDraft | null;
}

export type OpenProgramme = NamedDraft<ProgrammeDraft>;

/** Undefined until all of it is read. */
export function useProgrammeSource(
  programmeId: string | null
): ProgrammeSource | undefined {
  const [newId] = useState(() => randomUUID());
  const id = programmeId ?? newId;
  const stored = useStoreQuery(programmeQuery(id));
  const storedTemplates = useStoreQuery(templatesQuery);
  const slot = draftSlot('programme', programmeDraftSchema, programmeId);
  const kept = useStoreQuery(localQuery(slot));

  return stored === undefined || kept === undefined || !storedTemplates
    ? undefined
    : { id, programmeId, stored, storedTemplates, slot, kept };
}

export function useProgrammeDraft({
  stored,
  storedTemplates,
  slot,
  kept
}: ProgrammeSource): OpenProgramme {
  const saved = stored ?? BLANK;

  return useNamedDraft({
    slot,
    saved: programmeDraftOf(saved),
    kept,
    isUnsaved: draft => changesAnything(draft, saved, storedTemplates)
  });
}
