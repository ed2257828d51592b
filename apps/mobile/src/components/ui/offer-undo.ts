import { toast } from '@/components/ui/toast';
import { haptic } from '@/lib/haptics';
import { t } from 'i18next';

export function offerUndo(message: string, undo: () => unknown): void {
  haptic('warning');
  toast(message, { action: { label: t('common.undo'), run: undo } });
}
