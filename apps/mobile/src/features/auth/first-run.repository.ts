import type { LocalStore } from '@/db/store.types';

// One id, so that trying again after a taken username adds no second entry.
const FIRST_ENTRY = 'first-run';

export async function saveFirstBodyWeight(
  { bodyStats }: LocalStore,
  date: string,
  weightKg: number | null
): Promise<void> {
  if (weightKg !== null) {
    await bodyStats.put(FIRST_ENTRY, {
      date,
      weightKg,
      bodyFatPct: null,
      waistCm: null
    });
  } else if (await bodyStats.get(FIRST_ENTRY)) {
    await bodyStats.remove(FIRST_ENTRY);
  }
}
