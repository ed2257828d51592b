import type { Muscle } from '@ironcue/domain/records/exercise';
import type { BodyPart, Slug } from 'react-native-body-highlighter';
import { bodyBack } from 'react-native-body-highlighter/dist/assets/bodyBack';
import { bodyFront } from 'react-native-body-highlighter/dist/assets/bodyFront';

export const SIDES = ['front', 'back'] as const;

export type Side = (typeof SIDES)[number];

interface Shape {
  /** Undefined for the head, hands, feet and joints. */
  muscle: Muscle | undefined;
  outline: string;
}

/** The box round one figure, in the drawing's own units. */
export const FRAME = { top: 90, width: 640, height: 1256 };

const MUSCLE_OF: Partial<Record<Slug, Muscle>> = {
  abs: 'abs',
  adductors: 'adductors',
  biceps: 'biceps',
  calves: 'calves',
  chest: 'chest',
  deltoids: 'shoulders',
  forearm: 'forearms',
  gluteal: 'glutes',
  hamstring: 'hamstrings',
  'lower-back': 'lowerBack',
  obliques: 'obliques',
  quadriceps: 'quads',
  tibialis: 'calves',
  trapezius: 'traps',
  triceps: 'triceps'
};

function shapesOf({ slug, path = {} }: BodyPart): Shape[] {
  const pieces = Object.values(path).flat();

  if (slug !== 'upper-back') {
    return [{ muscle: slug && MUSCLE_OF[slug], outline: pieces.join(' ') }];
  }

  // The drawing has no lats of its own: they are two pieces of its upper back.
  const lats = [path.left?.[1], path.right?.[2]];
  const others = pieces.filter(piece => !lats.includes(piece));

  return [
    { muscle: 'lats', outline: lats.join(' ') },
    { muscle: 'upperBack', outline: others.join(' ') }
  ];
}

function figureOf(
  parts: BodyPart[],
  spineX: number
): { viewBox: string; shapes: Shape[] } {
  const { top, width, height } = FRAME;

  return {
    viewBox: [spineX - width / 2, top, width, height].join(' '),
    shapes: parts.flatMap(shapesOf)
  };
}

export const FIGURES = {
  front: figureOf(bodyFront, 364),
  back: figureOf(bodyBack, 1083.5)
};
