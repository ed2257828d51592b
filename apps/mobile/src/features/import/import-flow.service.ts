import type { Arrival } from '@/db/bulk/bulk.types';
import { leaveForLater } from '@/db/values';
import { causeOf } from '@/features/import/import-format.utils';
import {
  previewImport,
  storeImport,
  undoImport
} from '@/features/import/import.repository';
import type {
  Destination,
  OpenedFile,
  Preview,
  Step,
  Work
} from '@/features/import/import.types';
import { loadReaders } from '@/features/import/load-readers';
import { paceBy, partOf } from '@/features/import/pace.utils';
import type { PastImport } from '@/features/import/past-imports';
import type { PickedFile } from '@/services/files/files';
import type { SyncEngine } from '@/sync/sync.types';
import { syncWithin, untilSynced } from '@/sync/waits';
import type { Answers, Pace } from '@ironcue/domain/import/reading.types';
import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ImportFlow {
  steps: StoreApi<Step>;
  /** Also abandons a file that is being read. */
  show(step: Step): void;
  open(picked: PickedFile): Promise<void>;
  answer(file: OpenedFile, answers: Answers): Promise<void>;
  confirm(preview: Preview): Promise<void>;
  undo(past: PastImport): Promise<void>;
}

const SYNC_WAIT_MS = 2000;

export function createImportFlow(
  destination: Destination,
  sync: SyncEngine
): ImportFlow {
  const { store } = destination;
  const steps = createStore<Step>(() => ({ name: 'choosing' }));
  let turn = 0;
  let undos = 0;

  function show(step: Step): void {
    turn += 1;
    steps.setState(step, true);
  }

  async function perform(
    work: Work,
    fileName: string,
    task: (report: (share: number) => void) => Promise<Step>
  ): Promise<void> {
    if (steps.getState().name === 'working') {
      return;
    }

    const mine = ++turn;

    function advance(step: Step): void {
      if (turn !== mine) {
        throw new Error('Cancelled.');
      }

      steps.setState(step, true);
    }

    const report = (share: number): void =>
      advance({ name: 'working', work, fileName, share });

    try {
      report(0);
      advance(await task(report));
    } catch (error) {
      if (turn === mine) {
        const title = t(`importing.failed.${work}`, { fileName });

        show({ name: 'choosing', failure: { title, cause: causeOf(error) } });
      }
    }
  }

  /** An undo that this device had not pulled outranks the import, until it is added past it. */
  async function outlastUndo(
    arrivals: Arrival[],
    { receipt }: PastImport
  ): Promise<void> {
    const undosBefore = undos;

    await untilSynced(sync);

    const { fresh } = await store.bulk.survey(
      arrivals.filter(({ resource }) => resource === 'sessions')
    );

    if (fresh.sessions && undos === undosBefore) {
      await store.bulk.add(arrivals, { receipt });
    }
  }

  async function previewing(
    file: OpenedFile,
    answers: Answers,
    pace: Pace
  ): Promise<Step> {
    // Another device's import or undo changes what is new.
    await syncWithin(sync, SYNC_WAIT_MS);

    return {
      name: 'previewing',
      preview: await previewImport(store, file, answers, pace)
    };
  }

  return {
    steps,
    show,
    open: picked =>
      perform('reading', picked.name, async report => {
        const pace = paceBy(report);
        const { openFile } = await loadReaders();
        const file = await openFile(picked, destination, partOf(pace, 0, 0.3));

        return file.questions.length > 0
          ? { name: 'asking', file, answers: {} }
          : previewing(file, {}, partOf(pace, 0.3, 1));
      }),
    answer: (file, answers) =>
      perform('reading', file.name, report =>
        previewing(file, answers, paceBy(report))
      ),
    confirm: preview =>
      perform('importing', preview.file.name, async report => {
        const arrivals = await preview.arrivals(
          preview.matches,
          partOf(paceBy(report), 0, 0.05)
        );
        const result = await storeImport(destination, preview, arrivals, {
          onProgress: partOf(report, 0.05, 1)
        });

        outlastUndo(arrivals, result.past).catch(leaveForLater);

        return { name: 'imported', ...result };
      }),
    undo: past =>
      perform('undoing', past.fileName, async onProgress => {
        undos += 1;

        return {
          name: 'undone',
          ...(await undoImport(store, past, { onProgress }))
        };
      })
  };
}
