import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Labelled } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { SubmitButton } from '@/components/ui/submit-button';
import {
  DisplayNameField,
  UsernameField
} from '@/features/auth/components/credential-fields';
import { UnitsChoice } from '@/features/auth/components/units-choice';
import { useFirstRun } from '@/features/auth/hooks/use-first-run';
import { useSignOut } from '@/features/auth/hooks/use-sign-out';
import { InviteCodeField } from '@/features/trainer/components/invite-code-field';
import { TrainerRow } from '@/features/trainer/components/trainer-row';
import { useUser } from '@/providers/account-context';
import { profileSchema } from '@ironcue/domain/accounts/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function FirstRunScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, role, setRole, units, setUnits } = useFirstRun();
  const signOut = useSignOut();
  const { trainerId } = useUser();

  return (
    <Screen
      className="gap-5"
      header={
        <TabTitle
          title={t('auth.firstRun.title')}
          subtitle={t('auth.firstRun.intro')}
        >
          <Button
            compact
            variant="link"
            className="-mr-3"
            label={t('auth.signOut.action')}
            onPress={signOut}
          />
        </TabTitle>
      }
      footer={<SubmitButton label={t('auth.firstRun.action')} form={form} />}
    >
      <DisplayNameField control={form.control} name="displayName" />
      <UsernameField control={form.control} name="username" />
      {trainerId ? (
        <Labelled label={t('trainer.yours')}>
          <Card variant="rows">
            <TrainerRow trainerId={trainerId} />
          </Card>
        </Labelled>
      ) : (
        <Labelled label={t('auth.firstRun.role')}>
          <Segments
            label={t('auth.firstRun.role')}
            options={profileSchema.shape.role.options}
            labelOf={option => t(`auth.roles.${option}`)}
            value={role}
            onChange={setRole}
          />
        </Labelled>
      )}
      {role === 'lifter' && !trainerId && (
        <InviteCodeField
          control={form.control}
          name="code"
          label={t('trainer.code.optional')}
        />
      )}
      <UnitsChoice value={units} onChange={setUnits} />
      <FormField
        control={form.control}
        name="weightKg"
        label={t('auth.firstRun.bodyWeight')}
        inputMode="decimal"
        unit={t(`units.${units}`)}
        units={units}
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
