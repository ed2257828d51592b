import { askToConfirm } from '@/components/ui/question';
import { useImportFlow } from '@/features/import/hooks/use-import-flow';
import type { PastImport } from '@/features/import/past-imports';
import { t } from 'i18next';

export function useUndoImport(): (past: PastImport) => Promise<void> {
  const { undo } = useImportFlow();

  return async past => {
    const sure = await askToConfirm({
      title: t('importing.undo.title'),
      message: t('importing.undo.message', { fileName: past.fileName }),
      confirm: t('importing.undo.action'),
      danger: true
    });

    if (sure) {
      await undo(past);
    }
  };
}
