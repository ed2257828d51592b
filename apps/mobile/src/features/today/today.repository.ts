import type { StoreQuery } from '@/db/store.types';
import { monthOf } from '@ironcue/domain/dates';

// Bounds the read however long the history is; older use goes unmentioned.
const MONTHS_SEARCHED = 12;

export function trainedDaysQuery(dates: string[]): StoreQuery<string[]> {
  return {
    key: ['trained-days', dates],
    topics: ['history'],
    async read({ history }) {
      const months = [...new Set(dates.map(monthOf))];
      const workouts = (
        await Promise.all(months.map(month => history.month(month)))
      ).flat();

      return dates.filter(date =>
        workouts.some(({ localDate }) => localDate === date)
      );
    }
  };
}

export const everTrainedQuery: StoreQuery<boolean> = {
  key: ['ever-trained'],
  topics: ['history'],
  read: async ({ history }) => (await history.months()).length > 0
};

/** The date on which each template was last done, by its id. */
export const lastDoneQuery: StoreQuery<Map<string | null, string>> = {
  key: ['templates-last-done'],
  topics: ['history'],
  async read({ history }) {
    const months = (await history.months()).slice(-MONTHS_SEARCHED);
    const workouts = await Promise.all(
      months.map(month => history.month(month))
    );

    return new Map(
      workouts
        .flat()
        .map(({ templateId, localDate }) => [templateId, localDate])
    );
  }
};
