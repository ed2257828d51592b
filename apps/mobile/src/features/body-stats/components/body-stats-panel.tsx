import { LoadingRows, NothingHere } from '@/components/ui/states';
import { openBodyStat } from '@/features/body-stats/components/body-stat-sheet';
import { BodyStatsLog } from '@/features/body-stats/components/body-stats-log';
import { useBodyStats } from '@/features/body-stats/hooks/use-body-stats';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The Progress tab's Body segment. Fills a `<Screen scroll={false}>`. */
export function BodyStatsPanel(): ReactNode {
  const { t } = useTranslation();
  const stats = useBodyStats();

  if (!stats) {
    return (
      <View className="p-4">
        <LoadingRows />
      </View>
    );
  }

  return stats.length > 0 ? (
    <BodyStatsLog
      stats={stats}
      onAdd={() => openBodyStat()}
      onOpen={openBodyStat}
    />
  ) : (
    <NothingHere
      className="grow"
      icon={Ruler}
      message={t('bodyStats.empty')}
      action={{
        label: t('bodyStats.add'),
        icon: Plus,
        onPress: () => openBodyStat()
      }}
    />
  );
}
