import type { LocalStore } from '@/db/store.types';
import type { PhoneHealthStore } from '@/services/health/health-store';
import type { SyncEngine } from '@/sync/sync.types';
import type { Clock } from '@ironcue/domain/clock';

export interface HealthContext {
  health: PhoneHealthStore;
  store: LocalStore;
  sync: Pick<SyncEngine, 'syncNow'>;
  clock: Clock;
}
