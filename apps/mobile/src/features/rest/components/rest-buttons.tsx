import { Button } from '@/components/ui/button';
import { useRestControls } from '@/features/rest/hooks/use-rest';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type Look = Omit<ComponentProps<typeof Button>, 'label' | 'onPress'>;

export function ShiftRestButton({
  seconds = 30,
  ...look
}: Look & { seconds?: number }): ReactNode {
  const { t } = useTranslation();
  const { shift } = useRestControls();

  return (
    <Button
      {...look}
      label={t(seconds > 0 ? 'rest.more' : 'rest.less', {
        seconds: Math.abs(seconds)
      })}
      onPress={() => shift(seconds)}
    />
  );
}

export function SkipRestButton(look: Look): ReactNode {
  const { t } = useTranslation();
  const { skip } = useRestControls();

  return <Button {...look} label={t('rest.skip')} onPress={skip} />;
}
