import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  formatLoads,
  plannedName
} from '@/features/programmes/programme-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type { TemplatesById } from '@ironcue/domain/programmes/draft';
import type { WeekDay } from '@ironcue/domain/programmes/weeks';
import { cva } from 'class-variance-authority';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const styleOf = cva('', {
  variants: {
    grid: {
      true: 'min-h-24 flex-1 gap-0.5 rounded-input border border-line p-2',
      false:
        'min-h-12 flex-row items-center gap-3 border-t border-line px-4 py-1'
    },
    planned: { true: '', false: '' }
  },
  compoundVariants: [
    { grid: true, planned: true, className: 'bg-page' },
    { grid: true, planned: false, className: 'border-dashed' }
  ]
});

interface Props {
  week: number;
  day: number;
  workout: WeekDay | undefined;
  templates: TemplatesById;
  /** A cell beside the week's other days, not a row. */
  grid: boolean;
  onPress(): void;
}

export function DaySlot({
  week,
  day,
  workout,
  templates,
  grid,
  onPress
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = plannedName(workout, templates);
  const load = workout && formatLoads([workout]);
  const tone = workout && (templates.has(workout.templateId) ? 'ink' : 'alert');

  return (
    <Touchable
      aria-label={t('programmes.day.name', {
        week,
        day,
        plan: joinDetails(name, load)
      })}
      className={styleOf({ grid, planned: Boolean(workout) })}
      onPress={onPress}
    >
      <Text variant={grid ? 'caption' : 'small'} tone="quiet" tabular>
        {t('programmes.day.short', { day })}
      </Text>
      <Text
        variant={grid ? 'small' : 'body'}
        weight={workout ? 'semibold' : 'regular'}
        tone={tone ?? 'quiet'}
        numberOfLines={2}
        className={grid ? 'grow' : 'flex-1'}
      >
        {name}
      </Text>
      {load ? (
        <Text variant="small" tone="quiet" tabular>
          {load}
        </Text>
      ) : (
        <Icon glyph={Plus} tone={grid ? 'quiet' : 'ember-ink'} size={18} />
      )}
    </Touchable>
  );
}
