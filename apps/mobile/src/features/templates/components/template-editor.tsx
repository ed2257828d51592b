import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { SortableList } from '@/components/ui/sortable-list';
import { NothingHere } from '@/components/ui/states';
import { attempt } from '@/components/ui/toast';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { ItemRow } from '@/features/templates/components/item-row';
import { SupersetLink } from '@/features/templates/components/superset-link';
import { editTargets } from '@/features/templates/components/targets-sheet';
import { useItemEdits } from '@/features/templates/hooks/use-item-edits';
import type { DraftItem, TemplateDraft } from '@ironcue/domain/templates/draft';
import { isLinkedToNext } from '@ironcue/domain/training/supersets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  draft: TemplateDraft;
  nameError?: string;
  /** Applies a change to the latest draft, as a state setter does. */
  edit(change: (draft: TemplateDraft) => TemplateDraft): void;
}

/** Edits a draft and stores nothing. Fills a `<Screen scroll={false}>`. */
export function TemplateEditor({
  draft: { name, items },
  nameError,
  edit
}: Props): ReactNode {
  const { t } = useTranslation();
  const { exerciseOf } = useExerciseIndex();
  const edits = useItemEdits(items, change =>
    edit(now => ({ ...now, items: change(now.items) }))
  );
  const add = {
    label: t('templates.editor.add'),
    icon: Plus,
    onPress: () => attempt(edits.add)
  };

  function renderRow(
    item: DraftItem,
    index: number,
    grip: ReactNode
  ): ReactElement {
    const exercise = exerciseOf(item.exerciseId);
    const next = items[index + 1];

    return (
      <View className="bg-page">
        <ItemRow
          {...{ item, exercise, index, grip, edits }}
          last={!next}
          onOpen={() => editTargets(items.slice(index), exerciseOf, edits.put)}
        />
        {next && (
          <SupersetLink
            label={t('templates.row.link', {
              name: exercise.name,
              next: exerciseOf(next.exerciseId).name
            })}
            linked={isLinkedToNext(items, index)}
            onToggle={() => edits.toggleLink(index)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <Field
        label={t('templates.editor.name')}
        placeholder={t('templates.editor.nameExample')}
        enterKeyHint="done"
        className="px-4 pt-4 pb-2"
        value={name}
        error={nameError}
        onChangeText={typed => edit(now => ({ ...now, name: typed }))}
      />
      <SortableList
        items={items}
        keyOf={({ key }) => key}
        renderRow={renderRow}
        onMove={edits.move}
        header={
          <View className="px-4 py-1">
            <Section label={t('templates.editor.exercises')} />
          </View>
        }
        footer={
          items.length > 0 ? (
            <Button variant="outline" className="m-4" {...add} />
          ) : (
            <NothingHere
              icon={Dumbbell}
              message={t('templates.editor.empty')}
              action={add}
            />
          )
        }
      />
    </>
  );
}
