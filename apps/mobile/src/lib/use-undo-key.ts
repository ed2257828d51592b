/** A phone has no such key. */
export function useUndoKey(_undo: (() => void) | undefined): void {}
