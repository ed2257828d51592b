import { useEffect, useRef, type RefObject } from 'react';

/** The controls that have had focus, the latest last. */
const trail = new Set<HTMLElement>();

document.addEventListener('focusin', ({ target }) => {
  // No field, since going back to one would raise a phone's keyboard.
  if (target instanceof HTMLElement && target.matches('.press-surface')) {
    trail.delete(target);
    trail.add(target);
  }
});

function isInFront(element: Element | null): boolean {
  return Boolean(
    element?.matches('body *') &&
    !element.closest('[inert], [aria-hidden="true"], :disabled')
  );
}

/**
 * The ref of a heading. When its screen or sheet comes to the front, focus that
 * was left behind goes to the control last used there, or else to the heading.
 */
export function useFocusHome(inFront: boolean): RefObject<HTMLElement | null> {
  const heading = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!inFront || !heading.current || isInFront(document.activeElement)) {
      return;
    }

    trail.forEach(control => control.isConnected || trail.delete(control));
    heading.current.tabIndex = -1;
    ([...trail].findLast(isInFront) ?? heading.current).focus({
      preventScroll: true
    });
  }, [inFront]);

  return heading;
}
