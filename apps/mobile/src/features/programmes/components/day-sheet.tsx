import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { openSheet } from '@/components/ui/sheet.store';
import { LoadPreview } from '@/features/programmes/components/load-preview';
import { problemText } from '@/lib/failure.utils';
import { typedNumber } from '@/lib/typed-number';
import { weekDaySchema, type WeekDay } from '@ironcue/domain/programmes/weeks';
import type { Template } from '@ironcue/domain/records/template';
import { t } from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

const STEPS = [
  { step: 'edit', icon: Pencil },
  { step: 'change', icon: ArrowLeftRight },
  { step: 'move', icon: CalendarDays },
  { step: 'clear', icon: Moon }
] as const;

type NextStep = (typeof STEPS)[number]['step'];

const typedLoad = typedNumber().pipe(weekDaySchema.shape.loadPercent.unwrap());

interface Props {
  workout: WeekDay;
  /** Undefined if it was deleted. */
  template: Template | undefined;
  onLoad(loadPercent: number): void;
}

function DaySheet({
  workout,
  template,
  onLoad,
  onClose
}: Props & { onClose(next?: NextStep): void }): ReactNode {
  const [typed, setTyped] = useState(String(workout.loadPercent));
  const issue = typedLoad.safeParse(typed).error?.issues[0];
  const scales = template?.items.some(
    item => item.targetWeight || item.targetPercent
  );

  // A refused load counts as untouched, never as its first digits.
  function loadOf(text: string): number {
    return typedLoad.safeParse(text).data ?? workout.loadPercent;
  }

  return (
    <>
      <Field
        label={t('programmes.day.load')}
        hint={
          template && t(`programmes.day.${scales ? 'loadHint' : 'unscaled'}`)
        }
        unit={t('templates.targets.percentSign')}
        inputMode="decimal"
        selectTextOnFocus
        value={typed}
        error={issue && problemText(issue.message)}
        onChangeText={text => {
          setTyped(text);
          onLoad(loadOf(text));
        }}
        onSubmitEditing={issue ? undefined : () => onClose()}
      />
      {template && (
        <LoadPreview template={template} loadPercent={loadOf(typed)} />
      )}
      <Ruled>
        {STEPS.filter(({ step }) => template || step !== 'edit').map(
          ({ step, icon }) => (
            <ListRow
              key={step}
              title={t(`programmes.day.${step}`)}
              icon={icon}
              trailing={null}
              className="min-h-12"
              onPress={() => onClose(step)}
            />
          )
        )}
      </Ruled>
      <Button
        label={t('common.done')}
        disabled={Boolean(issue)}
        onPress={() => onClose()}
      />
    </>
  );
}

/** The load applies as it is typed. Resolves with what else the user asked for. */
export function openDaySheet(
  index: number,
  props: Props
): Promise<NextStep | undefined> {
  return openSheet<NextStep>({
    title: t('programmes.day.title', {
      week: index + 1,
      day: props.workout.day
    }),
    render: close => <DaySheet {...props} onClose={close} />
  });
}
