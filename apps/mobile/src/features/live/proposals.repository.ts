import type { LocalStore } from '@/db/store.types';
import { answerCues } from '@/features/live/cues.repository';
import { prepareBlocks } from '@/features/logging/logging.repository';
import {
  acceptAddition,
  acceptAdjustment,
  type Proposal
} from '@ironcue/domain/live/cues';
import { targetsSchema } from '@ironcue/domain/records/plan';
import type { Workout } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';

async function editFor(
  store: LocalStore,
  proposal: Proposal,
  units: Units
): Promise<(workout: Workout) => Workout> {
  if (proposal.type === 'adjust') {
    return workout => acceptAdjustment(workout, proposal);
  }

  const { sessionId, payload } = proposal;
  const prefilled = await prepareBlocks(store, {
    sessionId,
    units,
    slots: [
      { ...payload, supersetGroup: null, plan: targetsSchema.parse(payload) }
    ]
  });

  return workout => acceptAddition(workout, proposal, prefilled);
}

/** The change comes first: after a kill between the two writes, accepting again adds nothing. */
export async function acceptProposal(
  store: LocalStore,
  proposal: Proposal,
  units: Units,
  now: Date
): Promise<void> {
  await store.workouts.update(
    proposal.sessionId,
    await editFor(store, proposal, units),
    proposal.at
  );
  await answerCues(store, [proposal], true, now);
}
