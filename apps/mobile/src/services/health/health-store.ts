import type {
  HeartRateFigures,
  StoredWorkout
} from '@ironcue/domain/health/external';
import type { Span } from '@ironcue/domain/health/span';
import type { OutgoingWorkout } from '@ironcue/domain/health/writing';
import type { Sample } from '@ironcue/domain/heart-rate/chunk';

export type Access = 'read' | 'write';

/** The user allows each kind of data on its own. */
export interface Grant {
  workouts: boolean;
  heartRate: boolean;
}

export type Availability = 'ready' | 'needsInstall' | 'unsupported';

export interface WorkoutPage {
  workouts: StoredWorkout[];
  /** Leads to the next page. Only the last page's may be kept, to ask what is new. */
  cursor: string;
  more: boolean;
}

/** The store has had too many calls, and takes more later. */
export class QuotaExceeded extends Error {}

interface Common {
  availability(): Promise<Availability>;
  /** Shows the system's question, if it will still ask. A denial is no error. */
  request(access: Access): Promise<void>;
  granted(access: Access): Promise<Grant>;
  openSettings(): Promise<void>;
  /** With no cursor, from the first page. */
  workouts(cursor: string | null): Promise<WorkoutPage>;
  heartRate(span: Span): Promise<HeartRateFigures>;
}

export interface HealthConnect extends Common {
  kind: 'healthConnect';
  openInstallPage(): Promise<void>;
  /** Replaces what a lower version of the same session wrote. */
  put(workout: OutgoingWorkout, version: number): Promise<void>;
  putHeartRate(workout: OutgoingWorkout, version: number): Promise<void>;
  /** Removing what is not there is no error. */
  remove(part: keyof Grant, sessionId: string): Promise<void>;
}

/** Only adds. A denied read counts as granted, and finds nothing from other apps. */
export interface AppleHealth extends Common {
  kind: 'appleHealth';
  addWorkout(span: Span): Promise<void>;
  addSample(sample: Sample): Promise<void>;
  hasOwnWorkout(span: Span): Promise<boolean>;
  ownSamples(span: Span): Promise<Sample[]>;
}

export type PhoneHealthStore = HealthConnect | AppleHealth;

export type HealthStore = PhoneHealthStore | { kind: 'none' };
