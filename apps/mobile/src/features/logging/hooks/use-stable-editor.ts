import {
  changeThrough,
  type Editor,
  type EditorMode,
  type EditWorkout
} from '@/features/logging/editor-context';
import { useUnits } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useLayoutEffect, useRef } from 'react';

/** Follows the caller's latest callbacks without drawing every row again. */
export function useStableEditor(
  mode: EditorMode,
  edit: EditWorkout,
  onSetDone?: Editor['onSetDone']
): Editor {
  const units = useUnits();
  const { clock } = useServices();
  const latest = useRef({ edit, onSetDone });

  useLayoutEffect(() => {
    latest.current = { edit, onSetDone };
  });

  return {
    mode,
    units,
    change: change => changeThrough(latest.current.edit, change),
    onSetDone: (set, block) => latest.current.onSetDone?.(set, block),
    now: () => clock.now().toISOString()
  };
}
