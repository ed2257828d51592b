import { requestDraft } from '@/features/ai-build/ai-build.repository';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useAccount } from '@/providers/account-context';
import { Unreachable } from '@/services/api/api';
import {
  buildRequestSchema,
  type BuildRequest
} from '@ironcue/domain/ai-build/request';
import { Refusal } from '@ironcue/domain/problems';
import type { ProgrammeDraft } from '@ironcue/domain/programmes/draft';
import { useEffect, useRef, useState } from 'react';

const USUAL: BuildRequest = {
  goal: '',
  days: 3,
  weeks: 8,
  equipment: ['barbell', 'dumbbell', 'machine', 'cable', 'bodyweight']
};

interface AiBuild {
  form: CheckedForm<BuildRequest>;
  draft: ProgrammeDraft | null;
  cancel(): void;
  startOver(): void;
}

export function useAiBuild(): AiBuild {
  const { api, sync } = useAccount();
  const [draft, setDraft] = useState<ProgrammeDraft | null>(null);
  const underWay = useRef<AbortController>(null);

  async function build(request: BuildRequest): Promise<void> {
    underWay.current = new AbortController();

    const { signal } = underWay.current;

    await requestDraft(api, request, signal).then(setDraft, error => {
      if (!signal.aborted) {
        // Online, this is a time-out or a reply that is no draft.
        throw error instanceof Unreachable && sync.state().phase !== 'offline'
          ? new Refusal('bad_programme')
          : error;
      }
    });
  }

  useEffect(() => () => underWay.current?.abort(), []);

  return {
    form: useCheckedForm(buildRequestSchema, USUAL, build),
    draft,
    cancel: () => underWay.current?.abort(),
    startOver: () => setDraft(null)
  };
}
