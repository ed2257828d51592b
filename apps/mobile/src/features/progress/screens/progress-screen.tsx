import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { BodyStatsPanel } from '@/features/body-stats/components/body-stats-panel';
import { AchievementsPanel } from '@/features/progress/components/achievements-panel';
import { BestsPanel } from '@/features/progress/components/bests-panel';
import { StrengthPanel } from '@/features/progress/components/strength-panel';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const PANELS = ['strength', 'bests', 'achievements', 'body'] as const;

type Panel = (typeof PANELS)[number];

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [panel, setPanel] = useState<Panel>('strength');
  const [exerciseId, setExerciseId] = useState<string>();

  function openSession(sessionId: string): void {
    navigation.navigate('SessionDetail', { sessionId });
  }

  return (
    <Screen scroll={false} header={<TabTitle title={t('tabs.Progress')} />}>
      <Segments<Panel>
        label={t('progress.panel')}
        options={PANELS}
        labelOf={option => t(`progress.panels.${option}`)}
        value={panel}
        className="mx-4 mt-2 mb-3"
        onChange={setPanel}
      />
      {panel === 'strength' && (
        <StrengthPanel
          chosen={exerciseId}
          onChoose={setExerciseId}
          onOpenSession={openSession}
          onSeeBests={() => setPanel('bests')}
        />
      )}
      {panel === 'bests' && <BestsPanel onOpenSession={openSession} />}
      {panel === 'achievements' && (
        <AchievementsPanel onOpenSession={openSession} />
      )}
      {panel === 'body' && <BodyStatsPanel />}
    </Screen>
  );
}
