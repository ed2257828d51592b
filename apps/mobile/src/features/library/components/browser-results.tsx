import { LongList } from '@/components/ui/long-list';
import { Section } from '@/components/ui/section';
import { LoadingRows } from '@/components/ui/states';
import type { ExerciseGroup, Filters } from '@/features/library/browse.utils';
import { LibraryRow } from '@/features/library/components/library-row';
import { useExerciseGroups } from '@/features/library/hooks/use-exercise-groups';
import { useStandings } from '@/features/library/hooks/use-standings';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { FlashListRef } from '@shopify/flash-list';
import { t } from 'i18next';
import {
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode
} from 'react';
import { Keyboard, View } from 'react-native';

export interface ResultsProps {
  among?: string[];
  /** Makes the rows checkboxes. */
  selected?: string[];
  onPress: (id: string) => void;
}

interface Props extends ResultsProps {
  filters: Filters;
  header: ReactElement | null;
  empty: ReactElement;
}

type Row = ExerciseGroup | Exercise;

// FlashList would otherwise follow the first visible row into the new results.
const UNANCHORED = { disabled: true };

function rowsOf(group: ExerciseGroup): Row[] {
  return group.exercises.length > 0 ? [group, ...group.exercises] : [];
}

function GroupHeading({ name, exercises }: ExerciseGroup): ReactNode {
  return (
    <View className="px-4 pt-1">
      <Section
        label={
          name === 'found'
            ? t('counts.exercises', { count: exercises.length })
            : t(`library.browse.${name}`)
        }
      />
    </View>
  );
}

/** A tall sheet puts no gesture round its content, so the same list scrolls there. */
export function BrowserResults({
  filters,
  among,
  selected,
  header,
  empty,
  onPress
}: Props): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  const groups = useExerciseGroups(filters, among);
  const standings = useStandings();
  const hasHeader = header !== null;

  useLayoutEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [filters, hasHeader]);

  if (!groups) {
    return (
      <View className="px-4">
        <LoadingRows rows={6} />
      </View>
    );
  }

  return (
    <LongList
      ref={list}
      testID="exercise-list"
      data={groups.flatMap(rowsOf)}
      // No keyExtractor: the rows hold no state, and when many keys change at
      // once FlashList draws some rows twice.
      getItemType={row => ('id' in row ? 'exercise' : 'heading')}
      renderItem={({ item }) =>
        'id' in item ? (
          <LibraryRow
            exercise={item}
            bests={standings?.get(item.id)?.bests}
            checked={selected?.includes(item.id)}
            onPress={onPress}
          />
        ) : (
          <GroupHeading {...item} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
