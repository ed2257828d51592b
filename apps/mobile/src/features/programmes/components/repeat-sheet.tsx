import { Button } from '@/components/ui/button';
import { ErrorText, Labelled } from '@/components/ui/field';
import { Segments } from '@/components/ui/segments';
import { openSheet } from '@/components/ui/sheet.store';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { LoadBars } from '@/features/programmes/components/load-bars';
import { formatLoads } from '@/features/programmes/programme-format.utils';
import { failureText } from '@/lib/failure.utils';
import { formatNumber } from '@/lib/number-format.utils';
import { LIMITS } from '@ironcue/domain/limits';
import {
  repeatsOf,
  type Progression
} from '@ironcue/domain/programmes/progression';
import type { Week } from '@ironcue/domain/programmes/weeks';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** The sheet opens on what completes a block of this length. */
const BLOCK_WEEKS = 12;
const STEP = { min: -10, max: 10, step: 0.5 };
const USUAL_STEP = 2.5;
const DELOADS = ['0', '3', '4', '6'];

interface Props {
  week: Week;
  index: number;
  /** How many weeks the programme has. */
  total: number;
}

function outcomeOf(
  week: Week,
  progression: Progression
): { added: Week[]; problem?: string } {
  try {
    return { added: repeatsOf(week, progression) };
  } catch (error) {
    return { added: [], problem: failureText(error) };
  }
}

function formatStep(step: number): string {
  return t('programmes.percent', {
    load: (step > 0 ? '+' : '') + formatNumber(step)
  });
}

function RepeatSheet({
  week,
  index,
  total,
  onAdd
}: Props & { onAdd(weeks: Week[]): void }): ReactNode {
  const room = LIMITS.programmeWeeks - total;
  const [times, setTimes] = useState(
    Math.min(room, BLOCK_WEEKS - (total % BLOCK_WEEKS))
  );
  const [step, setStep] = useState(USUAL_STEP);
  const [every, setEvery] = useState('0');
  const { added, problem } = outcomeOf(week, {
    times,
    step,
    deloadEvery: Number(every) || null
  });
  const run = [week, ...added];
  const lastFull = run.findLastIndex(({ deload }) => !deload);

  return (
    <>
      <View className="gap-1.5">
        <LoadBars weeks={run} />
        <View className="flex-row flex-wrap justify-between">
          {run.map(
            ({ days }, place) =>
              (place === 0 || place === lastFull) && (
                <Text key={place} variant="small" tone="quiet" tabular>
                  {t('programmes.repeat.weekLoad', {
                    week: index + place + 1,
                    load: formatLoads(days)
                  })}
                </Text>
              )
          )}
        </View>
      </View>
      <View className="flex-row items-end gap-2">
        <Labelled label={t('programmes.repeat.times')} className="flex-1">
          <Stepper
            label={t('programmes.repeat.times')}
            min={1}
            max={room}
            value={times}
            onChange={setTimes}
          />
        </Labelled>
        <Labelled label={t('programmes.repeat.step')} className="flex-1">
          <Stepper
            label={t('programmes.repeat.step')}
            {...STEP}
            value={step}
            format={formatStep}
            onChange={setStep}
          />
        </Labelled>
      </View>
      <Labelled label={t('programmes.repeat.deloads')}>
        <Segments
          label={t('programmes.repeat.deloads')}
          options={DELOADS}
          labelOf={option =>
            option === '0'
              ? t('programmes.repeat.never')
              : t('programmes.weeks', { count: Number(option) })
          }
          value={every}
          onChange={setEvery}
        />
      </Labelled>
      <ErrorText>{problem}</ErrorText>
      <Button
        label={t('programmes.repeat.confirm', { count: times })}
        disabled={Boolean(problem)}
        onPress={() => onAdd(added)}
      />
    </>
  );
}

/** The weeks to put after this one. Undefined if dismissed. */
export function askForRepeats(props: Props): Promise<Week[] | undefined> {
  return openSheet<Week[]>({
    title: t('programmes.repeat.title', { week: props.index + 1 }),
    render: close => <RepeatSheet {...props} onAdd={close} />
  });
}
