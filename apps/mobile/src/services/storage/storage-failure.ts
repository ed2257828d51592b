/** The device could not keep a write, most likely because it is full. */
export class StorageFailure extends Error {}
