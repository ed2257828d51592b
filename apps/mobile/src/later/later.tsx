import { Failed, LoadingRows } from '@/components/ui/states';
import type * as AllParts from '@/later/parts';
import { useParts } from '@/later/use-parts';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export type Parts = typeof AllParts;

export interface AwaitedProps {
  retry?(): void;
}

export function Awaited({ retry }: AwaitedProps): ReactNode {
  const { t } = useTranslation();

  return retry ? (
    <Failed message={t('common.notDownloaded')} onRetry={retry} />
  ) : (
    <View className="px-4">
      <LoadingRows />
    </View>
  );
}

/** The part of that name, kept out of the first load. Call it outside any render. */
export function later<Name extends keyof Parts>(
  name: Name,
  Meanwhile: ComponentType<AwaitedProps> = Awaited
): Parts[Name] {
  function Later(props: object): ReactNode {
    const { code, retry } = useParts();
    const Part = code?.[name] as ComponentType<object> | undefined;

    return Part ? <Part {...props} /> : <Meanwhile retry={retry} />;
  }

  return Later as Parts[Name];
}
