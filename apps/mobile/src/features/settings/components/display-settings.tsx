import { Card } from '@/components/ui/card';
import { Labelled } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { attempt } from '@/components/ui/toast';
import { UnitsChoice } from '@/features/auth/components/units-choice';
import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import { useUser } from '@/providers/account-context';
import { THEME_CHOICES, useTheme } from '@/theme/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const { units } = useUser();
  const theme = useTheme();
  const profile = useProfileChanges();

  return (
    <Section label={t('settings.display')}>
      <Card className="gap-4">
        <UnitsChoice
          value={units}
          onChange={next => attempt(() => profile.update({ units: next }))}
        />
        <Labelled label={t('settings.theme')}>
          <Segments
            label={t('settings.theme')}
            options={THEME_CHOICES}
            labelOf={choice => t(`settings.themes.${choice}`)}
            value={theme.choice}
            onChange={choice => attempt(() => theme.choose(choice))}
          />
        </Labelled>
      </Card>
    </Section>
  );
}
