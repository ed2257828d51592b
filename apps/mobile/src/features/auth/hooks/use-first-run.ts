import { saveFirstBodyWeight } from '@/features/auth/first-run.repository';
import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import { askToLink } from '@/features/trainer/components/link-sheet';
import {
  releaseInvite,
  useHeldInvite
} from '@/features/trainer/held-invite.store';
import { previewInvite } from '@/features/trainer/trainer.repository';
import { typedNumber } from '@/lib/typed-number';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useToday } from '@/lib/use-clock';
import { useAccount, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { profileSchema, type Profile } from '@ironcue/domain/accounts/user';
import { inviteCodeSchema } from '@ironcue/domain/coaching/invite';
import { bodyStatSchema } from '@ironcue/domain/records/body-stat';
import { toKg, type Units } from '@ironcue/domain/units';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { z } from 'zod';

type Names = Pick<Profile, 'displayName' | 'username'>;

interface FirstRun {
  form: CheckedForm<
    Names & { weightKg: string; code: string },
    Names & { weightKg: number | null; code: string | null }
  >;
  role: Profile['role'];
  setRole(role: Profile['role']): void;
  units: Units;
  setUnits(units: Units): void;
}

export function useFirstRun(): FirstRun {
  const { api, store } = useAccount();
  const { trainerId } = useUser();
  const { device } = useServices().storage;
  const held = useHeldInvite();
  const today = useToday();
  const profile = useProfileChanges();
  const [role, setRole] = useState<Profile['role']>('lifter');
  const [units, setUnits] = useState<Units>(
    getLocales()[0].regionCode === 'US' ? 'lb' : 'kg'
  );

  const schema = profileSchema
    .pick({ displayName: true, username: true })
    .extend({
      weightKg: typedNumber(value => toKg(value, units)).pipe(
        bodyStatSchema.shape.weightKg.unwrap()
      ),
      code: z
        .string()
        .transform(typed => (role === 'lifter' && typed.trim()) || null)
        .pipe(inviteCodeSchema.nullable())
    });

  const form = useCheckedForm(
    schema,
    { displayName: '', username: '', weightKg: '', code: '' },
    async ({ weightKg, code, ...names }) => {
      // Before linking, so that the trainer is told who has joined.
      if (code !== null) {
        await profile.update({ displayName: names.displayName });
      }

      // Already linked if an earlier try stopped at a taken username.
      const linked =
        trainerId !== null ||
        (code !== null && (await askToLink(await previewInvite(api, code))));

      if (code !== null && !linked) {
        return;
      }

      // First, since saving the profile leaves this screen.
      await releaseInvite(device);
      await saveFirstBodyWeight(store, today, weightKg);
      await profile.update({
        ...names,
        role: linked ? undefined : role,
        units
      });
    }
  );

  const { setValue } = form;

  useEffect(() => {
    if (held) {
      setValue('code', held);
    }
  }, [held, setValue]);

  return { form, role, setRole, units, setUnits };
}
