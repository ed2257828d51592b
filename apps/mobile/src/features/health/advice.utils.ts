import type { HealthState } from '@/features/health/health.repository';
import { formatTimeOfDay } from '@/lib/date-format.utils';
import type {
  Access,
  Grant,
  PhoneHealthStore
} from '@/services/health/health-store';
import { t } from 'i18next';

export interface Advice {
  text: string;
  /** Whether the cure lies in the store's permissions. */
  inSettings: boolean;
}

/** Why a switch is off, or does less than it says. */
export function adviceFor(
  kind: PhoneHealthStore['kind'],
  access: Access,
  state: HealthState,
  grant: Grant | undefined
): Advice | null {
  const { on, trouble } = state[access];
  const store = t(`health.${kind}.name`);
  const permit = (cause: string): Advice => ({
    text: `${cause} ${t(`health.${kind}.allow`)}`,
    inSettings: true
  });

  if (!on) {
    return trouble?.kind === 'denied' && !grant?.workouts
      ? permit(t(`health.${access}.denied`))
      : null;
  }

  if (trouble && trouble.kind !== 'denied') {
    const time = formatTimeOfDay(trouble.retryAt);

    return {
      text: t(`health.${access}.${trouble.kind}`, { store, time }),
      inSettings: false
    };
  }

  if (grant?.workouts && !grant.heartRate) {
    return permit(t(`health.${access}.noHeartRate`));
  }

  return access === 'read' && state.lastImport?.found === false
    ? {
        text: t(`health.${kind}.empty`),
        inSettings: kind === 'appleHealth'
      }
    : null;
}
