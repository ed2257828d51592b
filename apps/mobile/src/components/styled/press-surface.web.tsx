import '@/components/styled/press-surface.css';

import type { PressSurfaceProps } from '@/components/styled/press-surface';
import { clsx } from 'clsx';
import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { View } from 'react-native';

const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1
};

/** Moves without choosing, since a choice may close its sheet. */
function focusNeighbour(control: HTMLElement, step: number): boolean {
  const choices = [
    ...(control
      .closest('[role="radiogroup"], [role="tablist"]')
      ?.querySelectorAll<HTMLElement>('.press-surface') ?? [])
  ];

  choices.at((choices.indexOf(control) + step) % choices.length)?.focus();

  return choices.length > 0;
}

// The browser does this for a button, but not for a checkbox, radio, switch or tab.
function answerKey(event: KeyboardEvent<HTMLElement>): void {
  const { key, repeat, target, currentTarget: control } = event;
  const step = ARROW_STEPS[key];
  const presses = key === ' ' || key === 'Enter';

  if (target !== control) {
    return;
  }

  if (presses && !repeat) {
    control.click();
  }

  if (presses || (step && focusNeighbour(control, step))) {
    event.preventDefault();
  }
}

/** Not a Pressable, which renders several times a tap for states that the stylesheet shows. */
export function PressSurface({
  className,
  disabled,
  onPress,
  ...props
}: PressSurfaceProps): ReactNode {
  function onClick(event: MouseEvent): void {
    event.stopPropagation();

    if (!disabled) {
      onPress?.();
    }
  }

  return (
    <View
      tabIndex={disabled ? -1 : 0}
      {...props}
      {...{ onClick }}
      {...(props.role !== 'button' && { onKeyDown: answerKey })}
      aria-disabled={disabled}
      className={clsx('press-surface', className)}
    />
  );
}
