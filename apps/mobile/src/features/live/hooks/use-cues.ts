import { attempt } from '@/components/ui/toast';
import {
  answerCues,
  waitingQuery,
  type Waiting
} from '@/features/live/cues.repository';
import { acceptProposal } from '@/features/live/proposals.repository';
import { settleEntries } from '@/features/logging/unsaved-entries.store';
import { useStore, useUnits } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useStoreQuery } from '@/providers/store-query';
import type { Message, Proposal } from '@ironcue/domain/live/cues';

interface Answers {
  accept(proposal: Proposal): void;
  decline(proposal: Proposal): void;
  markRead(messages: Message[]): void;
}

export function useWaiting(): Waiting | undefined {
  return useStoreQuery(waitingQuery);
}

export function useAnswers(): Answers {
  const store = useStore();
  const units = useUnits();
  const { clock } = useServices();

  return {
    accept: proposal =>
      attempt(async () => {
        // Text still in a field would otherwise be written over what was accepted.
        if (await settleEntries(proposal.sessionId)) {
          await acceptProposal(store, proposal, units, clock.now());
        }
      }),
    decline: proposal =>
      attempt(() => answerCues(store, [proposal], false, clock.now())),
    markRead: messages =>
      attempt(() => answerCues(store, messages, true, clock.now()))
  };
}
