import { Failed, LoadingRows, NothingHere } from '@/components/ui/states';
import { failureText } from '@/lib/failure.utils';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  query: { isPaused: boolean; error: Error | null; refetch(): unknown };
  rows?: number;
  /** Around the loading rows. */
  className?: string;
}

/** Stands in for an online read that has no data: offline, failed or loading. */
export function AwaitingServer({
  query,
  rows = 5,
  className
}: Props): ReactNode {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <NothingHere
        className="grow"
        icon={WifiOff}
        message={t('clients.offline.waiting')}
      />
    );
  }

  return query.error ? (
    <Failed
      message={failureText(query.error)}
      onRetry={() => query.refetch()}
    />
  ) : (
    <View className={className}>
      <LoadingRows rows={rows} />
    </View>
  );
}
