import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** A browser drops the lock whenever its page is hidden, so each return takes it again. */
export function useScreenAwake(): void {
  const tag = useId();

  useEffect(() => {
    function hold(awake: boolean): void {
      // A refusal, as in a battery saver, only lets the screen dim.
      (awake ? activateKeepAwakeAsync : deactivateKeepAwake)(tag).catch(
        () => undefined
      );
    }

    const listener = AppState.addEventListener('change', state =>
      hold(state === 'active')
    );

    hold(true);

    return () => {
      listener.remove();
      hold(false);
    };
  }, [tag]);
}
