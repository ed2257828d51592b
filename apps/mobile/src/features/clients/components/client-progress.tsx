import { AwaitingServer } from '@/components/ui/awaiting-server';
import { ChipChoice } from '@/components/ui/chip';
import { NothingHere } from '@/components/ui/states';
import { BodyStatsLog } from '@/features/body-stats/components/body-stats-log';
import { clientName } from '@/features/clients/client-format.utils';
import { ClientStrength } from '@/features/clients/components/client-strength';
import { UnsharedHistoryNote } from '@/features/clients/components/notes';
import {
  useClientBodyStats,
  useClientStandings
} from '@/features/clients/hooks/use-client-training';
import { withStandIns } from '@/features/library/hooks/use-exercise-index';
import type { BestsProps } from '@/features/progress/components/best-row';
import { BestsList } from '@/features/progress/components/bests-list';
import { RecentBests } from '@/features/progress/components/recent-bests';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import type { ClientDetail } from '@ironcue/domain/coaching/client';
import { doneExercisesOf } from '@ironcue/domain/progress/highlights';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Ruler from 'lucide-react-native/icons/ruler';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const VIEWS = ['strength', 'bests', 'body'] as const;

type ProgressView = (typeof VIEWS)[number];

interface Props {
  client: ClientDetail;
}

function SharedBodyStats({ client }: Props): ReactNode {
  const { t } = useTranslation();
  const stats = useClientBodyStats(client.id);

  if (!stats.data) {
    return <AwaitingServer query={stats} className="px-4" />;
  }

  return stats.data.length > 0 ? (
    <BodyStatsLog stats={stats.data} />
  ) : (
    <NothingHere icon={Ruler} message={t('clients.progress.noBodyStats')} />
  );
}

function Lifts({
  client,
  view,
  onSeeBests
}: Props & { view: ProgressView; onSeeBests(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standings = useClientStandings(client.id);

  if (!standings.data) {
    return <AwaitingServer query={standings} className="px-4" />;
  }

  const { exerciseIds, bests } = doneExercisesOf(
    standings.data.map(standing => [standing.exerciseId, standing])
  );
  const shown: BestsProps = {
    bests,
    exerciseOf: withStandIns(indexExercises(client.exercises)).exerciseOf,
    onOpenSession: sessionId =>
      navigation.navigate('ClientSession', { clientId: client.id, sessionId })
  };

  if (view === 'strength') {
    return (
      <ClientStrength
        client={client}
        exercises={exerciseIds.map(shown.exerciseOf)}
      >
        <RecentBests {...shown} onSeeAll={onSeeBests} />
      </ClientStrength>
    );
  }

  return bests.length > 0 ? (
    <BestsList {...shown} />
  ) : (
    <NothingHere icon={Trophy} message={t('clients.progress.noBests')} />
  );
}

export function ClientProgress({ client }: Props): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<ProgressView>('strength');
  const body = client.shareBodyStats ? (
    <SharedBodyStats client={client} />
  ) : (
    <NothingHere
      icon={EyeOff}
      message={t('clients.sharing.noBodyStats', { name: clientName(client) })}
    />
  );

  return (
    <>
      <ChipChoice
        label={t('progress.panel')}
        options={VIEWS}
        labelOf={each => t(`progress.panels.${each}`)}
        value={view}
        onChange={setView}
        className="px-4 pb-3"
      />
      {view === 'body' ? (
        body
      ) : (
        <>
          <UnsharedHistoryNote client={client} />
          <Lifts
            client={client}
            view={view}
            onSeeBests={() => setView('bests')}
          />
        </>
      )}
    </>
  );
}
