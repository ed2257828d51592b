import type { Sharing } from '@ironcue/domain/coaching/invite';
import type { Units } from '@ironcue/domain/units';

/** A client's tie to their trainer, with what they share. */
export interface Link extends Sharing {
  trainerId: string;
  linkedAt: Date;
}

/** Whose data a read covers. With a link, the reader is that user's trainer. */
export interface Scope {
  userId: string;
  link?: Link;
}

/** A user as coaching needs them. As a scope it is their trainer's view. */
export interface Person {
  userId: string;
  name: string;
  username: string | null;
  isTrainer: boolean;
  units: Units;
  timeZone: string;
  link: Link | null;
}

export type LinkedClient = Person & { link: Link };
