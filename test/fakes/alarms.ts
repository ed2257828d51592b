import type { Alarm } from '@/services/alarms/alarms';

/** `answer` is what the user says when asked to allow notifications. */
export function createFakeAlarms({ answer = true } = {}) {
  const fake = {
    allowed: false,
    questions: 0,
    pending: null as Alarm | null,
    /** Whether each ring had sound. */
    rings: [] as boolean[],
    isAllowed: async () => fake.allowed,
    async askPermission() {
      fake.questions += 1;
      fake.allowed = await answer;

      return fake.allowed;
    },
    async schedule(alarm: Alarm) {
      fake.pending = fake.allowed ? alarm : null;
    },
    async cancel() {
      fake.pending = null;
    },
    async ring(sound: boolean) {
      fake.pending = null;
      fake.rings.push(sound);
    }
  };

  return fake;
}
