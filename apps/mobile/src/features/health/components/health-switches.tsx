import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { adviceFor, type Advice } from '@/features/health/advice.utils';
import { useHealthSettings } from '@/features/health/hooks/use-health-settings';
import { formatRecentDate, formatTimeOfDay } from '@/lib/date-format.utils';
import { useAnnouncement } from '@/lib/use-announcement';
import { useToday } from '@/lib/use-clock';
import type { PhoneHealthStore } from '@/services/health/health-store';
import { localDateOf } from '@ironcue/domain/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  health: PhoneHealthStore;
}

function AdviceNote({
  health,
  advice
}: Props & { advice: Advice | null }): ReactNode {
  const { t } = useTranslation();

  useAnnouncement(advice?.text);

  return (
    advice && (
      <Card variant="caution" role="alert" className="mb-3 gap-2 p-3">
        <Text variant="small">{advice.text}</Text>
        {advice.inSettings && (
          <Button
            compact
            variant="outline"
            className="self-start"
            label={t(`health.${health.kind}.open`)}
            onPress={() => attempt(() => health.openSettings())}
          />
        )}
      </Card>
    )
  );
}

function LastChecked({ at }: { at: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <Text variant="small" tone="quiet" className="flex-1">
      {at
        ? t('health.checked', {
            day: formatRecentDate(localDateOf(new Date(at)), today),
            time: formatTimeOfDay(at)
          })
        : t('health.unchecked')}
    </Text>
  );
}

export function HealthSwitches({ health }: Props): ReactNode {
  const { t } = useTranslation();
  const { state, availability, grants, importing, setOn, importNow } =
    useHealthSettings(health);

  if (availability === 'needsInstall' && health.kind === 'healthConnect') {
    return (
      <ListRow
        title={t('health.install.title')}
        detail={t('health.install.detail')}
        onPress={() => attempt(() => health.openInstallPage())}
      />
    );
  }

  if (availability === 'unsupported') {
    return (
      <ListRow
        title={t('health.unsupported.title')}
        detail={t('health.unsupported.detail', {
          store: t(`health.${health.kind}.name`)
        })}
      />
    );
  }

  return (
    <Ruled>
      {(['write', 'read'] as const).map(access => (
        <View key={access}>
          <SwitchRow
            title={t(`health.${access}.title`)}
            detail={t(
              access === 'write'
                ? `health.${health.kind}.saves`
                : 'health.read.detail'
            )}
            on={state?.[access].on ?? false}
            onChange={on => setOn(access, on)}
          />
          {state && (
            <AdviceNote
              health={health}
              advice={adviceFor(health.kind, access, state, grants?.[access])}
            />
          )}
        </View>
      ))}
      {state?.read.on && (
        <View className="flex-row items-center gap-3 py-2.5">
          <LastChecked at={state.lastImport?.at} />
          <Button
            compact
            variant="outline"
            label={t('health.importNow')}
            busy={importing}
            onPress={importNow}
          />
        </View>
      )}
    </Ruled>
  );
}
