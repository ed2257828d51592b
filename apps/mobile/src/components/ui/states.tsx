import { Button } from '@/components/ui/button';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes.utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  icon: Glyph;
  message: string;
  action?: ComponentProps<typeof Button>;
  className?: string;
}

export function NothingHere({
  icon,
  message,
  action,
  className
}: Props): ReactNode {
  return (
    <View
      className={classes(
        'items-center justify-center gap-4 px-4 py-8',
        className
      )}
    >
      <View className="h-14 w-14 items-center justify-center rounded-full border border-line bg-surface">
        <Icon glyph={icon} tone="quiet" size={24} />
      </View>
      <Text tone="quiet" className="max-w-80 text-center web:text-balance">
        {message}
      </Text>
      {action && (
        <Button variant="outline" className="max-w-full" {...action} />
      )}
    </View>
  );
}

export function Failed({
  message,
  onRetry
}: {
  message: string;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <NothingHere
      className="grow"
      icon={CircleAlert}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Holds the place of rows that are still being read. */
export function LoadingRows({ rows = 3 }: { rows?: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="gap-2 py-3.5">
          <View className="h-3.5 w-2/5 rounded-tight bg-line" />
          <View className="h-2.5 w-3/5 rounded-tight bg-line opacity-60" />
        </View>
      ))}
    </View>
  );
}
