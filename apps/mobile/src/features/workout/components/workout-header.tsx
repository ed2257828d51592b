import { IconButton } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { showActions } from '@/components/ui/menu';
import { MAX_PINNED_SCALE, Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { PulseBadge } from '@/features/heart-rate/components/pulse-badge';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { SharingSign } from '@/features/live/components/sharing-sign';
import { useSharing } from '@/features/live/hooks/use-sharing';
import { useBehindOnSync } from '@/features/settings/hooks/use-behind-on-sync';
import { ElapsedTime } from '@/features/workout/components/elapsed-time';
import { editSessionText } from '@/features/workout/components/session-text-sheet';
import { useShownWorkout } from '@/features/workout/shown-workout-context';
import { formatWeight, joinDetails } from '@/lib/number-format.utils';
import { OPEN_DOT, typeset } from '@/lib/typeset.utils';
import { workoutName } from '@/lib/workout-name.utils';
import { useUnits } from '@/providers/account-context';
import type { Session } from '@ironcue/domain/records/session';
import { summarise } from '@ironcue/domain/training/summary';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function NotSyncedSign(): ReactNode {
  const { t } = useTranslation();
  const behind = useBehindOnSync();

  return (
    behind && (
      <IconButton
        compact
        icon={CloudOff}
        tone="quiet"
        label={t('workout.notSynced')}
        onPress={() => toast(t('workout.savedHere'))}
      />
    )
  );
}

function Totals(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { trackingOf } = useExerciseIndex();
  const { sets, volumeKg } = summarise(useShownWorkout(), trackingOf);

  return typeset(
    joinDetails(
      t('counts.sets', { count: sets }),
      volumeKg > 0 && formatWeight(volumeKg, units, 0)
    )
  );
}

export function WorkoutHeader({
  session,
  onDiscard
}: {
  session: Session;
  onDiscard(): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const sharing = useSharing(session);

  function openMenu(): Promise<void> {
    return showActions(workoutName(session), [
      {
        label: t('workout.name.action'),
        icon: Pencil,
        run: () => editSessionText(session, 'name')
      },
      {
        label: t(session.note ? 'workout.note.edit' : 'workout.note.add'),
        icon: StickyNote,
        run: () => editSessionText(session, 'note')
      },
      sharing !== null && {
        label: t(
          session.liveEnabled ? 'live.sharing.stop' : 'live.sharing.resume'
        ),
        icon: session.liveEnabled ? EyeOff : Eye,
        run: () => sharing.share(!session.liveEnabled)
      },
      {
        label: t('workout.discard.action'),
        icon: Trash,
        danger: true,
        run: onDiscard
      }
    ]);
  }

  return (
    <PageHeader
      title={workoutName(session)}
      subtitle={
        <Text
          variant="small"
          tone="quiet"
          tabular
          maxFontSizeMultiplier={MAX_PINNED_SCALE}
        >
          <ElapsedTime since={session.startedAt} />
          {OPEN_DOT}
          <Totals />
        </Text>
      }
      back={{ label: t('workout.minimise'), icon: ChevronDown }}
    >
      <SharingSign session={session} />
      {sharing?.state !== 'offline' && <NotSyncedSign />}
      <PulseBadge />
      <IconButton
        icon={Ellipsis}
        label={t('workout.menu')}
        onPress={openMenu}
      />
    </PageHeader>
  );
}
