import { DEFAULT_REST, REST_SOUND } from '@/features/rest/rest.repository';
import { useLocalValue } from '@/providers/store-query';

interface RestSettings {
  seconds: number;
  sound: boolean;
  setSeconds(seconds: number): Promise<void>;
  setSound(sound: boolean): Promise<void>;
}

export function useRestSettings(): RestSettings {
  const [seconds, setSeconds] = useLocalValue(DEFAULT_REST);
  const [sound, setSound] = useLocalValue(REST_SOUND);

  return { seconds, sound, setSeconds, setSound };
}
