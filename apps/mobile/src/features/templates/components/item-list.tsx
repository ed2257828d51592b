import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { SortableList } from '@/components/ui/sortable-list';
import { NothingHere } from '@/components/ui/states';
import { attempt } from '@/components/ui/toast';
import { ItemRow } from '@/features/templates/components/item-row';
import type { ItemEdits } from '@/features/templates/hooks/use-item-edits';
import type { DraftItem } from '@ironcue/domain/templates/draft';
import { isLinkedToNext } from '@ironcue/domain/training/supersets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  items: DraftItem[];
  edits: ItemEdits;
}

export function ItemList({ items, edits }: Props): ReactNode {
  const { t } = useTranslation();
  const add = {
    label: t('templates.editor.add'),
    icon: Plus,
    onPress: () => attempt(edits.add)
  };

  return (
    <SortableList
      items={items}
      keyOf={({ key }) => key}
      renderRow={(item, index, grip) => (
        <ItemRow
          {...{ item, grip, edits }}
          isFirst={index === 0}
          nextId={items[index + 1]?.exerciseId}
          linked={isLinkedToNext(items, index)}
        />
      )}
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
  );
}
