import { Icon } from '@/components/ui/icon';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import { useClock } from '@/lib/use-clock';
import { useServices } from '@/providers/services-context';
import { BUILD_DEADLINE_MS } from '@ironcue/domain/ai-build/request';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const LIMIT = BUILD_DEADLINE_MS / 1000;

export function BuildProgress({ goal }: { goal: string }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [began] = useState(() => clock.now().getTime());
  const seconds = useClock(now =>
    Math.min(LIMIT, Math.floor((now.getTime() - began) / 1000))
  );

  return (
    <View className="grow items-center justify-center gap-3 px-4">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-ember-tint">
        <Icon glyph={Sparkles} tone="ember-ink" size={24} />
      </View>
      <Text role="status" variant="subheading" className="text-center">
        {t('aiBuild.building')}
      </Text>
      <Text tone="quiet" numberOfLines={3} className="max-w-full text-center">
        {goal}
      </Text>
      <Meter share={seconds / LIMIT} className="mt-2 w-full max-w-form" />
      <Text variant="small" tone="quiet" tabular>
        {t('aiBuild.waited', { seconds, limit: LIMIT })}
      </Text>
    </View>
  );
}
