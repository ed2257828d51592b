import type { Link } from '@ironcue/domain/watch/link';

/** The phone's end: it sends snapshots and hears commands. */
export type WatchLink = Link;
