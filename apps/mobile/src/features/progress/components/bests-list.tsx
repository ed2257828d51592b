import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Ruled } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import {
  BestRow,
  type BestsProps
} from '@/features/progress/components/best-row';
import { useToday } from '@/lib/use-clock';
import { searchExercises } from '@ironcue/domain/catalogue/search';
import { groupBy } from '@ironcue/domain/collections';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SEARCH_FROM = 5;

/** Exercises come in the order of their first best. */
export function BestsList({
  bests,
  exerciseOf,
  onOpenSession
}: BestsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const byExercise = groupBy(bests, best => best.exerciseId);
  const exercises = [...byExercise.keys()].map(exerciseOf);

  return (
    <LongList
      data={query.trim() ? searchExercises(exercises, { query }) : exercises}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16 }}
      ListHeaderComponent={
        exercises.length >= SEARCH_FROM || query ? (
          <View className="pb-3">
            <Field
              hideLabel
              icon={Search}
              label={t('progress.bests.search')}
              placeholder={t('progress.bests.search')}
              autoCorrect={false}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <NothingHere
          icon={Search}
          message={t('progress.bests.noMatch')}
          action={{
            label: t('progress.bests.clearSearch'),
            onPress: () => setQuery('')
          }}
        />
      }
      renderItem={({ item: exercise }) => (
        <View className="gap-2 pt-1 pb-4">
          <Text role="heading" variant="subheading">
            {exercise.name}
          </Text>
          <Card variant="rows">
            <Ruled>
              {byExercise.get(exercise.id)?.map(best => (
                <BestRow
                  key={best.kind}
                  best={best}
                  exercise={exercise}
                  today={today}
                  onOpenSession={onOpenSession}
                />
              ))}
            </Ruled>
          </Card>
        </View>
      )}
    />
  );
}
