import type { Glyph } from '@/components/ui/icon';
import { formatNumber, formatWeight } from '@/lib/number-format.utils';
import type { Achievement } from '@ironcue/domain/progress/achievements';
import { fromKg, toKg, type Units } from '@ironcue/domain/units';
import { t } from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Medal from 'lucide-react-native/icons/medal';
import Repeat from 'lucide-react-native/icons/repeat';
import Shapes from 'lucide-react-native/icons/shapes';
import Trophy from 'lucide-react-native/icons/trophy';
import Weight from 'lucide-react-native/icons/weight';

const NO_BREAK_SPACE = '\u00A0';
const LIFT = { icon: Medal, weighed: true };
const VOLUME = { icon: Weight, weighed: true };

const LOOKS: Record<
  Achievement['measure'],
  { icon: Glyph; weighed?: boolean }
> = {
  workouts: { icon: Dumbbell },
  daysInWeek: { icon: CalendarCheck },
  streak: { icon: Flame },
  reps: { icon: Repeat },
  bests: { icon: Trophy },
  exercises: { icon: Shapes },
  volume: VOLUME,
  workoutVolume: VOLUME,
  bench: LIFT,
  squat: LIFT,
  deadlift: LIFT,
  press: LIFT,
  total: LIFT
};

export function presentAchievement(
  { code, measure, goal, goalLb, value }: Achievement,
  units: Units
): { icon: Glyph; name: string; task: string; progress: string } {
  const { icon, weighed } = LOOKS[measure];
  const goalIn = (unit: Units): string =>
    formatWeight(
      unit === 'lb' && goalLb ? toKg(goalLb, unit) : goal,
      unit,
      0
    ).replace(' ', NO_BREAK_SPACE);
  const own = weighed ? goalIn(units) : formatNumber(goal);
  const other = goalIn(units === 'kg' ? 'lb' : 'kg');

  return {
    icon,
    name: t(`progress.achievements.names.${code}`),
    task: t(`progress.achievements.tasks.${measure}`, {
      count: goal,
      goal: goalLb ? t('progress.achievements.either', { own, other }) : own
    }),
    progress: t('progress.achievements.progress', {
      // Big sums round down, so that a locked one never reads as reached.
      value: formatNumber(
        goalLb
          ? fromKg(value, units)
          : Math.floor(weighed ? fromKg(value, units) : value)
      ),
      goal: own
    })
  };
}
