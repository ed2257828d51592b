import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { BrowserActions } from '@/features/library/components/browser-actions';
import { ExerciseBrowser } from '@/features/library/components/exercise-browser';
import { useBrowsing } from '@/features/library/hooks/use-browsing';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const browsing = useBrowsing();

  function open(exerciseId: string): void {
    Keyboard.dismiss();
    navigation.navigate('ExerciseDetail', { exerciseId });
  }

  return (
    <Screen
      scroll={false}
      className="pt-3"
      header={
        <TabTitle title={t('tabs.Library')}>
          <BrowserActions browsing={browsing} canCreate />
        </TabTitle>
      }
    >
      <ExerciseBrowser browsing={browsing} onPress={open} />
    </Screen>
  );
}
