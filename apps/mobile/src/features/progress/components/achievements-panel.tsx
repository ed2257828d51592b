import { AchievementGrid } from '@/features/progress/components/achievement-grid';
import { PanelLoading } from '@/features/progress/components/panel-states';
import { useAchievements } from '@/features/progress/hooks/use-achievements';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface Props {
  onOpenSession(sessionId: string): void;
}

export function AchievementsPanel({ onOpenSession }: Props): ReactNode {
  const achievements = useAchievements();

  if (!achievements) {
    return <PanelLoading />;
  }

  return (
    // With every tile locked, nothing else here lets a keyboard scroll.
    <ScrollView tabIndex={0}>
      <View className="px-4 pb-2">
        <AchievementGrid
          achievements={achievements}
          onOpenSession={onOpenSession}
        />
      </View>
    </ScrollView>
  );
}
