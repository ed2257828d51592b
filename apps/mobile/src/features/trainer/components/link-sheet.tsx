import { Card } from '@/components/ui/card';
import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { SharingSwitches } from '@/features/trainer/components/sharing-switches';
import { NamedTrainer } from '@/features/trainer/components/trainer-row';
import { useLinkForm } from '@/features/trainer/hooks/use-invite-forms';
import type { InvitePreview } from '@ironcue/domain/coaching/invite';
import { t } from 'i18next';
import type { ReactNode } from 'react';

function LinkForm({
  invite: { code, trainerName, trainerUsername },
  onLinked
}: {
  invite: InvitePreview;
  onLinked(): void;
}): ReactNode {
  const form = useLinkForm(code, onLinked);

  return (
    <>
      <Card variant="rows" className="bg-page">
        <NamedTrainer name={trainerName} username={trainerUsername} />
      </Card>
      <Text tone="quiet">{t('trainer.link.always')}</Text>
      <SharingSwitches sharing={form.sharing} onChange={form.setValue} />
      <SubmitButton label={t('trainer.link.action')} form={form} />
    </>
  );
}

/** Shows who is inviting and asks what to share. True once linked. */
export async function askToLink(invite: InvitePreview): Promise<boolean> {
  const linked = await openSheet<boolean>({
    title: t('trainer.link.title'),
    variant: 'form',
    render: close => (
      <LinkForm
        invite={invite}
        onLinked={() => {
          toast(t('trainer.linked'));
          close(true);
        }}
      />
    )
  });

  return linked === true;
}
