import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/sheet.store';
import type { Editor } from '@/features/logging/editor-context';
import { later } from '@/later/later';
import type { BlockWithSets } from '@ironcue/domain/training/workout';
import { t } from 'i18next';

const BlockOrder = later('BlockOrder');

export async function openBlockOrder(
  editor: Editor,
  blocks: BlockWithSets[]
): Promise<void> {
  await openSheet({
    title: t('logging.exercise.reorder'),
    variant: 'tall',
    render: close => (
      <>
        <BlockOrder editor={editor} initial={blocks} />
        <Button
          label={t('common.done')}
          className="m-4"
          onPress={() => close()}
        />
      </>
    )
  });
}
