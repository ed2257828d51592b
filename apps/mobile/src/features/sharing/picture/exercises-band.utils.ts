import { clipped } from '@/features/sharing/picture/fit-text.utils';
import {
  LABEL,
  MARGIN,
  WIDTH,
  type Band,
  type Pen,
  type Style
} from '@/features/sharing/picture/pen.utils';
import type { Shape } from '@/features/sharing/picture/picture.types';
import type { Recap } from '@/features/sharing/recap.utils';
import { t } from 'i18next';

/** With these, the tallest picture still fits a phone's story, 9 by 16. */
const MOST_ROWS = 7;
const ROW = 108;
const HEAD = 76;
const LEFT = MARGIN + 36;
const RIGHT = WIDTH - LEFT;

const NAME: Style = { size: 36, weight: 'semibold', tone: 'ink' };
const DETAIL: Style = { size: 26, weight: 'regular', tone: 'quiet' };
const BEST: Style = { size: 26, weight: 'semibold', tone: 'ember-ink' };
const MORE: Style = { size: 32, weight: 'medium', tone: 'quiet' };

function rowOf(
  { name, count, topSet, best }: Recap['exercises'][number],
  top: number,
  { measure, text }: Pen
): Shape[] {
  const setLeft = RIGHT - measure(topSet, NAME);
  const title = clipped(
    name,
    line => LEFT + measure(line, NAME) < setLeft - 32
  );
  const bestLeft = LEFT + measure(count, DETAIL) + 16;

  return [
    text(title, LEFT, top + 50, NAME),
    text(count, LEFT, top + 85, DETAIL),
    ...(best ? [text(t('sharing.best'), bestLeft, top + 85, BEST)] : []),
    text(topSet, setLeft, top + 67, NAME)
  ];
}

/** A card with each exercise's top set. */
export function exercisesBand({ exercises }: Recap, pen: Pen): Band {
  const rows = Math.min(exercises.length, MOST_ROWS);
  const shown = exercises.slice(0, exercises.length > rows ? rows - 1 : rows);
  const count = exercises.length - shown.length;
  const height = HEAD + rows * ROW + 6;
  const heading = t('counts.exercises', { count: exercises.length });
  const column = t('sharing.topSet').toUpperCase();
  const rules = Array.from({ length: rows }, (_, row) =>
    pen.box(
      { x: LEFT, y: HEAD + row * ROW, width: RIGHT - LEFT, height: 2 },
      'line'
    )
  );

  return {
    height,
    shapes: [
      pen.box(
        { x: MARGIN, y: 0, width: WIDTH - 2 * MARGIN, height },
        'surface',
        36
      ),
      pen.text(heading.toUpperCase(), LEFT, 52, LABEL),
      pen.text(column, RIGHT - pen.measure(column, LABEL), 52, LABEL),
      ...rules,
      ...shown.flatMap((exercise, row) =>
        rowOf(exercise, HEAD + row * ROW, pen)
      ),
      ...(count > 0
        ? [pen.text(t('sharing.more', { count }), LEFT, height - 46, MORE)]
        : [])
    ]
  };
}
