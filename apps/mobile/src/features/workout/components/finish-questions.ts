import { ask, askToConfirm } from '@/components/ui/question';
import { formatRecentDate, formatTimeOfDay } from '@/lib/date-format.utils';
import { localDateOf } from '@ironcue/domain/dates';
import { reviewFinish, tickedSets } from '@ironcue/domain/lifecycle/finish';
import type { Workout } from '@ironcue/domain/training/workout';
import { t } from 'i18next';

type Ending = 'now' | 'atLastSet' | 'discard';

function confirmDiscard(question: {
  title: string;
  message: string;
}): Promise<boolean> {
  return askToConfirm({
    ...question,
    confirm: t('workout.discard.confirm'),
    cancel: t('workout.keepGoing'),
    danger: true
  });
}

export function askToDiscard(workout: Workout): Promise<boolean> {
  return confirmDiscard({
    title: t('workout.discard.title'),
    message: t('workout.discard.message', { count: tickedSets(workout) })
  });
}

/** Asks only where there is something to decide. Undefined to keep going. */
export async function askHowToEnd(
  workout: Workout,
  now: Date
): Promise<Ending | undefined> {
  const { ticked, unticked, idleSince } = reviewFinish(workout, now);
  const title = t('workout.finish.title');
  const leftOut = unticked
    ? t('workout.finish.unticked', { count: unticked })
    : '';
  const keepGoing = {
    label: t('workout.keepGoing'),
    value: undefined,
    variant: 'outline'
  } as const;

  if (ticked === 0) {
    const question = t('workout.finish.nothingDone', { returnObjects: true });

    return (await confirmDiscard(question)) ? 'discard' : undefined;
  }

  if (idleSince) {
    const lastSet = t('workout.finish.idle', {
      day: formatRecentDate(localDateOf(new Date(idleSince)), localDateOf(now)),
      time: formatTimeOfDay(idleSince)
    });

    return ask<Ending | undefined>({
      title,
      message: `${lastSet} ${leftOut}`.trim(),
      answers: [
        {
          label: t('workout.finish.atLastSet'),
          value: 'atLastSet',
          variant: 'solid'
        },
        { label: t('workout.finish.now'), value: 'now', variant: 'outline' },
        keepGoing
      ]
    });
  }

  if (unticked === 0) {
    return 'now';
  }

  return ask<Ending | undefined>({
    title,
    message: leftOut,
    answers: [
      keepGoing,
      { label: t('workout.finish.action'), value: 'now', variant: 'solid' }
    ]
  });
}
