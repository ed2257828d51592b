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
  const reach = useWatchReach();

  return (
    reach && (
      <Section label={t('watch.title')}>
        <Card variant="rows">
          <ListRow
            icon={Watch}
            iconTone={reach === 'near' ? 'done' : 'quiet'}
            title={t(`watch.reach.${reach}.title`)}
            detail={
              reach === 'unsupported' && Platform.OS === 'web'
                ? t('watch.reach.unsupported.browser')
                : t(`watch.reach.${reach}.detail`)
            }
          />
        </Card>
      </Section>
    )
  );
}
