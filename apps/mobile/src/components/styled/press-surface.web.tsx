import '@/components/styled/press-surface.css';

import { clsx } from 'clsx';
import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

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

// react-native-web gives checkboxes, radios, switches and tabs only Enter.
function answerKey(event: KeyboardEvent<HTMLElement>): void {
  const { key, repeat, target, currentTarget: control } = event;
  const step = ARROW_STEPS[key];

  if (target !== control) {
    return;
  }

  if (key === ' ' && !repeat) {
    control.click();
  }

  if (key === ' ' || (step && focusNeighbour(control, step))) {
    event.preventDefault();
  }
}

export function PressSurface({
  className,
  ...props
}: PressableProps): ReactNode {
  return (
    <Pressable
      {...props}
      {...(props.role !== 'button' && { onKeyDown: answerKey })}
      className={clsx('press-surface', className)}
    />
  );
}
