import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { InviteCodeField } from '@/features/trainer/components/invite-code-field';
import { askToLink } from '@/features/trainer/components/link-sheet';
import { useCodeForm } from '@/features/trainer/hooks/use-invite-forms';
import type { InvitePreview } from '@ironcue/domain/coaching/invite';
import { t } from 'i18next';
import type { ReactNode } from 'react';

function CodeForm({
  onFound
}: {
  onFound(invite: InvitePreview): void;
}): ReactNode {
  const form = useCodeForm(onFound);

  return (
    <>
      <InviteCodeField
        control={form.control}
        name="code"
        label={t('trainer.code.label')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('trainer.code.action')} form={form} />
    </>
  );
}

export async function openJoinTrainer(): Promise<void> {
  const invite = await openSheet<InvitePreview>({
    title: t('trainer.code.join'),
    variant: 'form',
    render: close => <CodeForm onFound={close} />
  });

  if (invite) {
    await askToLink(invite);
  }
}
