import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Labelled } from '@/components/ui/field';
import { openSheet } from '@/components/ui/sheet.store';
import { Stepper } from '@/components/ui/stepper';
import { formatClock } from '@ironcue/domain/clock';
import { LIMITS } from '@ironcue/domain/limits';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const USUAL_SECONDS = [0, 20, 30, 45, 60, 75, 90, 120, 150, 180, 240, 300];
const STEP_SECONDS = 5;

/** "Default", "Off" or "1:30". */
export function formatRest(seconds: number | null): string {
  if (seconds === null) {
    return t('rest.default');
  }

  return seconds === 0 ? t('rest.off') : formatClock(seconds);
}

interface Props<Choice> {
  choices: Choice[];
  current: Choice;
  onChoose(choice: Choice | number): void;
}

function RestChoices<Choice extends number | null>({
  choices,
  current,
  onChoose
}: Props<Choice>): ReactNode {
  const [other, setOther] = useState<number>(current || 60);

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('rest.choose')}
        className="flex-row flex-wrap gap-2"
      >
        {choices.map(choice => (
          <Chip
            key={choice}
            role="radio"
            label={formatRest(choice)}
            selected={choice === current}
            className={choice === null ? 'w-full' : 'w-1/5 grow px-0'}
            onPress={() => onChoose(choice)}
          />
        ))}
      </View>
      <Labelled label={t('rest.other')}>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Stepper
              label={t('rest.other')}
              value={other}
              min={STEP_SECONDS}
              max={LIMITS.restSeconds}
              step={STEP_SECONDS}
              format={formatClock}
              onChange={setOther}
            />
          </View>
          <Button
            variant="outline"
            label={t('rest.set')}
            onPress={() => onChoose(other)}
          />
        </View>
      </Labelled>
    </>
  );
}

function askForRest<Choice extends number | null>(
  choices: Choice[],
  current: Choice
): Promise<Choice | number | undefined> {
  return openSheet<Choice | number>({
    title: t('rest.choose'),
    render: close => (
      <RestChoices<Choice>
        choices={choices}
        current={current}
        onChoose={close}
      />
    )
  });
}

/** Asks for an exercise's rest: seconds, 0 for no timer, null for the user's default. Undefined if dismissed. */
export function chooseRest(
  current: number | null
): Promise<number | null | undefined> {
  return askForRest([null, ...USUAL_SECONDS], current);
}

export function chooseDefaultRest(
  current: number
): Promise<number | undefined> {
  return askForRest(USUAL_SECONDS, current);
}
