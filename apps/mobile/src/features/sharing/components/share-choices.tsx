import { attemptOnce } from '@/components/ui/attempt-once';
import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { Failed, LoadingRows } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { usePicture } from '@/features/sharing/hooks/use-picture';
import { useRecap } from '@/features/sharing/hooks/use-recap';
import { recapText, type Recap } from '@/features/sharing/recap.utils';
import { useServices } from '@/providers/services-context';
import type { Workout } from '@ironcue/domain/training/workout';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';

const FORMS = ['picture', 'text'] as const;

function AsPicture({ recap, date }: { recap: Recap; date: string }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { data: picture, isError, refetch } = usePicture(recap);

  if (!picture) {
    return isError ? (
      <Failed message={t('sharing.picture.failed')} onRetry={refetch} />
    ) : (
      <LoadingRows />
    );
  }

  const file = {
    name: `ironcue-workout-${date}.png`,
    mediaType: 'image/png',
    content: picture.png
  };

  return (
    <>
      <ScrollView className="flex-1" tabIndex={0}>
        <View className="overflow-hidden rounded-card border border-line">
          <Image
            accessible
            aria-label={t('sharing.picture.preview', { name: recap.name })}
            source={{ uri: picture.uri }}
            style={{ width: '100%', aspectRatio: picture.aspectRatio }}
          />
        </View>
      </ScrollView>
      <Button
        icon={files.hasShareSheet ? Share : Download}
        label={t(`sharing.picture.${files.hasShareSheet ? 'share' : 'keep'}`)}
        onPress={() => attemptOnce(() => files.share(file))}
      />
    </>
  );
}

function AsText({ recap }: { recap: Recap }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const text = recapText(recap);

  async function share(): Promise<void> {
    await files.shareText(text);

    if (!files.hasShareSheet) {
      toast(t('sharing.copied'));
    }
  }

  return (
    <>
      <ScrollView className="flex-1" tabIndex={0}>
        <View className="rounded-card border border-line bg-page p-4">
          <Text selectable>{text}</Text>
        </View>
      </ScrollView>
      <Button
        icon={files.hasShareSheet ? Share : Copy}
        label={t(`sharing.text.${files.hasShareSheet ? 'share' : 'keep'}`)}
        onPress={() => attemptOnce(share)}
      />
    </>
  );
}

export function ShareChoices({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const [form, setForm] = useState<(typeof FORMS)[number]>('picture');
  const recap = useRecap(workout);

  return (
    <View className="flex-1 gap-4 px-4 pb-4">
      <Segments
        label={t('sharing.shareAs')}
        options={FORMS}
        labelOf={option => t(`sharing.${option}.name`)}
        value={form}
        onChange={setForm}
      />
      {recap && form === 'picture' && (
        <AsPicture recap={recap} date={workout.session.localDate} />
      )}
      {recap && form === 'text' && <AsText recap={recap} />}
    </View>
  );
}
