import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PAGE_WIDTH } from '@/components/ui/screen';
import { MAX_PINNED_SCALE, Text } from '@/components/ui/text';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { useArrival } from '@/features/live/hooks/use-arrival';
import { useAnswers, useWaiting } from '@/features/live/hooks/use-cues';
import { useCoachedLive } from '@/features/live/hooks/use-live-coaching';
import { formatProposal } from '@/features/live/live-format.utils';
import { formatRest } from '@/features/rest/components/choose-rest';
import { classes } from '@/lib/classes.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import type { Addition, Message, Proposal } from '@ironcue/domain/live/cues';
import type { Workout } from '@ironcue/domain/training/workout';
import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

function CueText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text maxFontSizeMultiplier={MAX_PINNED_SCALE} {...props} />;
}

function Extras({ restSeconds, note }: Addition['payload']): ReactNode {
  const extras = joinDetails(
    restSeconds !== null &&
      t('logging.rest', { rest: formatRest(restSeconds) }),
    note
  );

  return extras ? (
    <CueText variant="small" numberOfLines={3}>
      {extras}
    </CueText>
  ) : null;
}

function ProposalCard({
  proposal,
  workout
}: {
  proposal: Proposal;
  workout: Workout;
}): ReactNode {
  const units = useUnits();
  const { exerciseOf } = useExerciseIndex();
  const { accept, decline } = useAnswers();
  const title = t('live.banner.suggests');
  const words = formatProposal(proposal, { workout, units, exerciseOf });
  const settled = useArrival(proposal.id, joinDetails(title, words));

  return (
    <Card
      role="alert"
      aria-label={title}
      variant="action"
      className="gap-2 p-3"
    >
      <View className="gap-0.5">
        <CueText variant="small" tone="ember-ink">
          {title}
        </CueText>
        <CueText weight="semibold">{words}</CueText>
        {proposal.type === 'addExercise' && <Extras {...proposal.payload} />}
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          className="flex-1 px-2"
          label={t('live.banner.decline')}
          disabled={!settled}
          onPress={() => decline(proposal)}
        />
        <Button
          className="flex-1 px-2"
          label={t('live.banner.accept')}
          disabled={!settled}
          onPress={() => accept(proposal)}
        />
      </View>
    </Card>
  );
}

function MessagesCard({ messages }: { messages: Message[] }): ReactNode {
  const { markRead } = useAnswers();
  const title = t('live.banner.says');
  const latest = messages.at(-1)!;
  const settled = useArrival(
    latest.id,
    joinDetails(title, latest.payload.text)
  );

  return (
    <Card
      role="alert"
      aria-label={title}
      variant="action"
      className="flex-row items-center gap-2 p-3"
    >
      <View className="flex-1 gap-0.5">
        <CueText variant="small" tone="ember-ink">
          {title}
        </CueText>
        <ScrollView className="max-h-24" tabIndex={0}>
          {[...messages].reverse().map(({ id, payload }) => (
            <CueText
              key={id}
              weight={id === latest.id ? 'semibold' : 'regular'}
            >
              {payload.text}
            </CueText>
          ))}
        </ScrollView>
      </View>
      <Button
        compact
        variant="outline"
        label={t('live.banner.read')}
        disabled={!settled}
        onPress={() => markRead(messages)}
      />
    </Card>
  );
}

function WaitingCues({ className }: { className: string }): ReactNode {
  const { open, messages = [] } = useWaiting() ?? {};

  return open || messages.length > 0 ? (
    <View className={classes(PAGE_WIDTH, 'gap-2', className)}>
      {open && <ProposalCard {...open} />}
      {messages.length > 0 && (
        <MessagesCard key={open?.proposal.id} messages={messages} />
      )}
    </View>
  ) : null;
}

/** What the trainer has sent and the client has not answered. Pin it outside whatever scrolls. */
export function TrainerBanner({ className }: { className: string }): ReactNode {
  return useCoachedLive() && <WaitingCues className={className} />;
}
