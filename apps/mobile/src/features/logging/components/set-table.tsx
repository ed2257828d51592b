import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { FIELD_WIDTHS } from '@/features/logging/components/measure-field';
import { SetLine } from '@/features/logging/components/set-line';
import { useEditor } from '@/features/logging/editor-context';
import { useStopwatches } from '@/features/logging/hooks/use-stopwatches';
import { columnTitle } from '@/features/logging/measure-format.utils';
import { appendRow } from '@/features/logging/row-edits';
import { classes } from '@/lib/classes.utils';
import { measuresOf } from '@ironcue/domain/logging/measures';
import { rowNumbers } from '@ironcue/domain/logging/outline';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Bests } from '@ironcue/domain/training/bests';
import { matchPrevious } from '@ironcue/domain/training/previous';
import type { BlockWithSets } from '@ironcue/domain/training/workout';
import { t } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** In a narrower window, or with larger text, a hint does not fit beside the fields. */
const ROOMY_WIDTH = 350;

function ColumnTitles({ exercise }: { exercise: Exercise }): ReactNode {
  const { units } = useEditor();

  return (
    <View className="flex-row gap-1.5 pr-13 pl-2">
      <Text variant="label" maxFontSizeMultiplier={1.2} className="flex-1">
        {t('logging.columns.set')}
      </Text>
      {measuresOf(exercise).map(measure => (
        <Text
          key={measure}
          variant="label"
          maxFontSizeMultiplier={1.2}
          className={classes('text-center', FIELD_WIDTHS[measure])}
        >
          {columnTitle(measure, exercise, units)}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  block: BlockWithSets;
  exercise: Exercise;
  previous: SetEntry[];
  bests: Bests;
  bestIds: ReadonlySet<string> | undefined;
  nextSetId: string | undefined;
  /** Drawn under the rows, where its coming and going moves none of them. */
  children: ReactNode;
}

export function SetTable({
  block: { id, sets },
  exercise,
  previous,
  bests,
  bestIds,
  nextSetId,
  children
}: Props): ReactNode {
  const editor = useEditor();
  const stopwatches = useStopwatches();
  const { width, fontScale } = useWindowDimensions();
  const timed =
    editor.mode === 'live' && measuresOf(exercise).includes('seconds');
  const hints = matchPrevious(sets, previous);
  const numbers = rowNumbers(sets);
  const toDo = sets.find(set => !set.completed);

  return (
    <>
      {sets.length > 0 && <ColumnTitles exercise={exercise} />}
      {sets.map((set, index) => (
        <SetLine
          key={set.id}
          set={set}
          number={numbers[index]!}
          exercise={exercise}
          last={hints[index]}
          bests={bests}
          isNext={set.id === nextSetId}
          isBest={bestIds?.has(set.id) ?? false}
          cramped={width / fontScale < ROOMY_WIDTH}
          stopwatches={timed ? stopwatches : undefined}
        />
      ))}
      {children}
      <View className="flex-row flex-wrap">
        <Button
          compact
          variant="link"
          icon={Plus}
          label={t('logging.addSet')}
          className="grow"
          onPress={() => void attempt(() => appendRow(editor, id, previous))}
        />
        {timed && toDo && !stopwatches.isRunning(toDo.id) && (
          <Button
            compact
            variant="link"
            icon={Timer}
            label={t('logging.stopwatch.name')}
            aria-label={t('logging.stopwatch.start')}
            className="grow"
            onPress={() => void attempt(() => stopwatches.start(toDo.id))}
          />
        )}
      </View>
    </>
  );
}
