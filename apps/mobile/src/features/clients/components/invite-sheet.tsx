import { AwaitingServer } from '@/components/ui/awaiting-server';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { expiryText } from '@/features/clients/client-format.utils';
import { useInvites } from '@/features/clients/hooks/use-invites';
import { SEND_BY, sendInvite } from '@/features/clients/send-invite';
import type { Invite } from '@ironcue/domain/coaching/invite';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const SEND_ICON = { share: Share2, copy: Copy }[SEND_BY];

function FreshCode({ invite }: { invite: Invite }): ReactNode {
  return (
    <Card variant="action" className="items-center gap-1 px-2 py-6">
      <Text
        selectable
        role="heading"
        aria-label={t('clients.invite.code', {
          code: [...invite.code].join(' ')
        })}
        aria-live="polite"
        variant="display"
        maxFontSizeMultiplier={1.2}
        className="pl-2 tracking-[8px]"
      >
        {invite.code}
      </Text>
      <Text variant="small" tone="quiet">
        {expiryText(invite)}
      </Text>
    </Card>
  );
}

function InviteRow({
  invite,
  onRevoke
}: {
  invite: Invite;
  onRevoke(code: string): void;
}): ReactNode {
  const { code } = invite;

  return (
    <ListRow
      title={code}
      detail={expiryText(invite)}
      trailing={
        <View className="-mr-2 flex-row">
          <IconButton
            compact
            icon={SEND_ICON}
            label={t(`clients.invite.${SEND_BY}One`, { code })}
            onPress={() => attempt(() => sendInvite(invite))}
          />
          <IconButton
            compact
            icon={Trash}
            tone="alert"
            label={t('clients.invite.revokeOne', { code })}
            onPress={() => onRevoke(code)}
          />
        </View>
      }
    />
  );
}

function InviteCodes(): ReactNode {
  const { open, fresh, making, make, revoke } = useInvites();

  return (
    <>
      <Text tone="quiet">{t('clients.invite.how')}</Text>
      {fresh && <FreshCode invite={fresh} />}
      <View className="gap-2">
        {fresh && (
          <Button
            icon={SEND_ICON}
            label={t(`clients.invite.${SEND_BY}`)}
            onPress={() => attempt(() => sendInvite(fresh))}
          />
        )}
        <Button
          icon={Plus}
          variant={fresh ? 'outline' : 'solid'}
          label={t(`clients.invite.${fresh ? 'makeAnother' : 'make'}`)}
          busy={making}
          onPress={make}
        />
      </View>
      {!open.data && <AwaitingServer query={open} rows={1} />}
      {open.data && open.data.length > 0 && (
        <Section label={t('clients.invite.unused')}>
          <Ruled>
            {open.data.map(invite => (
              <InviteRow key={invite.code} invite={invite} onRevoke={revoke} />
            ))}
          </Ruled>
        </Section>
      )}
    </>
  );
}

export function openInvites(): Promise<void> {
  return openSheet({
    title: t('clients.invite.title'),
    render: () => <InviteCodes />
  });
}
