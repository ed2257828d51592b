import { ApiError, Unreachable } from '@/services/api/api';
import { StorageFailure } from '@/services/storage/storage-failure';

/** For upkeep that runs again later, to which no network or a closed store is no fault. */
export function carryOn(error: unknown): void {
  if (
    ![ApiError, Unreachable, StorageFailure].some(kind => error instanceof kind)
  ) {
    console.error('Upkeep failed.', error);
  }
}
