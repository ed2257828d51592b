import { pickDate } from '@/components/calendar/date-picker';
import { showActions } from '@/components/ui/menu';
import { askToConfirm } from '@/components/ui/question';
import { toast } from '@/components/ui/toast';
import { datedName } from '@/features/assignments/assignment-text.utils';
import {
  cancelOne,
  cancelRest,
  moveOne,
  shiftRestTo
} from '@/features/assignments/assignments.repository';
import { useRefreshSchedules } from '@/features/assignments/hooks/use-refresh-schedules';
import { formatDate } from '@/lib/date-format.utils';
import { useAccount } from '@/providers/account-context';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { daysBetween, shiftDate } from '@ironcue/domain/dates';
import { LIMITS } from '@ironcue/domain/limits';
import { t } from 'i18next';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleStop from 'lucide-react-native/icons/circle-stop';

/** Opens the menu that moves or cancels one of `userId`'s assignments. `today` is theirs. */
export function useReschedule(
  userId: string,
  today: string
): (assignment: Assignment) => Promise<void> {
  const { api } = useAccount();
  const refresh = useRefreshSchedules();

  function report(message: string): void {
    refresh();
    toast(message);
  }

  async function pickNewDate(
    { workout, dueDate }: Assignment,
    purpose: 'move' | 'shift'
  ): Promise<string | undefined> {
    const from = dueDate < today ? today : dueDate;
    const date = await pickDate({
      title: t(`assignments.change.${purpose}Title`, { name: workout.name }),
      value: from,
      min: today,
      max: shiftDate(from, LIMITS.shiftDays)
    });

    return date === dueDate ? undefined : date;
  }

  async function move(assignment: Assignment): Promise<void> {
    const date = await pickNewDate(assignment, 'move');

    if (date) {
      await moveOne(api, assignment.id, date);
      report(
        t('assignments.change.moved', {
          date: formatDate(date, 'weekdayDayMonth')
        })
      );
    }
  }

  async function shift(assignment: Assignment): Promise<void> {
    const date = await pickNewDate(assignment, 'shift');

    if (date) {
      const days = daysBetween(assignment.dueDate, date);

      await shiftRestTo(api, { id: assignment.id, userId, date });
      report(
        t(`assignments.change.${days > 0 ? 'later' : 'earlier'}`, {
          count: Math.abs(days)
        })
      );
    }
  }

  async function cancel(
    { id, dueDate }: Assignment,
    reach: 'cancel' | 'stop',
    name: string
  ): Promise<void> {
    const words = `assignments.change.${reach}` as const;
    const confirmed = await askToConfirm({
      title: t(`${words}.title`, { name }),
      message: t(`${words}.message`, {
        date: formatDate(dueDate, 'weekdayDayMonth')
      }),
      confirm: t(`${words}.confirm`),
      cancel: t('assignments.change.keep'),
      danger: true
    });

    if (confirmed) {
      await (reach === 'stop' ? cancelRest : cancelOne)(api, id);
      report(t(`${words}.done`));
    }
  }

  return assignment => {
    const { workout, programme } = assignment;

    return showActions(datedName(assignment), [
      {
        label: t('assignments.change.move'),
        icon: Calendar,
        run: () => move(assignment)
      },
      programme !== null && {
        label: t('assignments.change.shift'),
        detail: t('assignments.change.shiftWhy'),
        icon: CalendarRange,
        run: () => shift(assignment)
      },
      {
        label: t('assignments.change.cancel.action'),
        icon: CalendarX,
        danger: true,
        run: () => cancel(assignment, 'cancel', workout.name)
      },
      programme !== null && {
        label: t('assignments.change.stop.action'),
        detail: t('assignments.change.stop.why'),
        icon: CircleStop,
        danger: true,
        run: () => cancel(assignment, 'stop', programme.name)
      }
    ]);
  };
}
