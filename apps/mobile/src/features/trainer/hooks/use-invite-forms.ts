import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import {
  acceptInvite,
  previewInvite
} from '@/features/trainer/trainer.repository';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useAccount } from '@/providers/account-context';
import {
  inviteRequestSchema,
  sharingSchema,
  type InvitePreview,
  type Sharing
} from '@ironcue/domain/coaching/invite';
import { useWatch } from 'react-hook-form';

const NOTHING: Sharing = {
  allowLive: false,
  shareHistory: false,
  shareBodyStats: false
};

export function useCodeForm(
  onFound: (invite: InvitePreview) => void
): CheckedForm<{ code: string }> {
  const { api } = useAccount();

  return useCheckedForm(inviteRequestSchema, { code: '' }, async ({ code }) =>
    onFound(await previewInvite(api, code))
  );
}

export function useLinkForm(
  code: string,
  onLinked: () => void
): CheckedForm<Sharing> & { sharing: Sharing } {
  const { api } = useAccount();
  const profile = useProfileChanges();
  const form = useCheckedForm(sharingSchema, NOTHING, async sharing => {
    await acceptInvite(api, code, sharing);
    await profile.refresh();
    onLinked();
  });
  const chosen = useWatch({ control: form.control });

  return { ...form, sharing: { ...NOTHING, ...chosen } };
}
