import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { StepScreen } from '@/features/import/components/step-screen';
import { useImportFlow } from '@/features/import/hooks/use-import-flow';
import { useUndoImport } from '@/features/import/hooks/use-undo-import';
import { formatCounts } from '@/features/import/import-format.utils';
import type { StepOf } from '@/features/import/import.types';
import { SyncStatusRow } from '@/features/settings/components/sync-status-row';
import { joinDetails } from '@/lib/number-format.utils';
import { useAnnouncement } from '@/lib/use-announcement';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function Outcome({
  title,
  detail,
  children
}: PropsWithChildren<{ title: string; detail: string }>): ReactNode {
  useAnnouncement(joinDetails(title, detail));

  return (
    <View className="w-full max-w-form grow justify-center gap-6 self-center">
      <View role="alert" className="items-center gap-1">
        <View className="mb-3 h-14 w-14 items-center justify-center rounded-full bg-done-tint">
          <Icon glyph={Check} tone="done" size={28} />
        </View>
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="quiet" className="text-center">
          {detail}
        </Text>
      </View>
      <Card variant="rows">
        <Ruled>
          {children}
          <SyncStatusRow />
        </Ruled>
      </Card>
    </View>
  );
}

export function ImportedStep({ past, added }: StepOf<'imported'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const undo = useUndoImport();

  return (
    <StepScreen
      fileName={past.fileName}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            className="flex-1 px-2"
            label={t('importing.undo.action')}
            onPress={() => undo(past)}
          />
          <Button
            className="flex-1 px-2"
            label={t('importing.imported.history')}
            onPress={() =>
              navigation.navigate('Home', { screen: 'History' }, { pop: true })
            }
          />
        </View>
      }
    >
      <Outcome
        title={t('importing.imported.title')}
        detail={formatCounts(added)}
      />
    </StepScreen>
  );
}

export function UndoneStep({ removed, kept }: StepOf<'undone'>): ReactNode {
  const { t } = useTranslation();
  const { show } = useImportFlow();
  const counts = formatCounts(removed);
  const spared = formatCounts(kept);

  return (
    <StepScreen
      footer={
        <Button
          label={t('common.done')}
          onPress={() => show({ name: 'choosing' })}
        />
      }
    >
      <Outcome
        title={t('importing.undone.title')}
        detail={t(`importing.undone.${counts ? 'removed' : 'nothing'}`, {
          counts
        })}
      >
        {spared !== '' && (
          <ListRow
            icon={Pencil}
            title={t('importing.undone.kept')}
            detail={spared}
          />
        )}
      </Outcome>
    </StepScreen>
  );
}
