import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useWatchReach } from '@/features/watch/hooks/use-watch-reach';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

export function WatchSettings(): ReactNode {
  const { t } = useTranslation();
  const found = useWatchReach();
  const reach =
    found === 'unsupported' && Platform.OS === 'web' ? 'browser' : found;

  return (
    reach && (
      <Section label={t('watch.title')}>
        <Card variant="rows">
          <ListRow
            icon={Watch}
            iconTone={reach === 'near' ? 'done' : 'quiet'}
            title={t(`watch.reach.${reach}.title`)}
            detail={t(`watch.reach.${reach}.detail`)}
          />
        </Card>
      </Section>
    )
  );
}
