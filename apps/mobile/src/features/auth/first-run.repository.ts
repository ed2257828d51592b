import type { LocalStore } from '@/db/store.types';
import { FIRST_RUN } from '@ironcue/domain/records/body-stat';

/** Under one id, so that trying again after a taken username adds no second entry. */
export async function saveFirstBodyWeight(
  { bodyStats }: LocalStore,
  date: string,
  weightKg: number | null
): Promise<void> {
  if (weightKg !== null) {
    await bodyStats.put(FIRST_RUN, {
      date,
      weightKg,
      bodyFatPct: null,
      waistCm: null
    });
  } else if (await bodyStats.get(FIRST_RUN)) {
    await bodyStats.remove(FIRST_RUN);
  }
}
