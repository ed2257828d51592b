export interface Alarm {
  atMs: number;
  title: string;
  body: string;
  sound: boolean;
}

/** One alarm at a time. Wait for each `schedule` or `cancel` before the next. */
export interface Alarms {
  isAllowed(): Promise<boolean>;
  /** The system's question, if it still puts it. True if notifications are allowed. */
  askPermission(): Promise<boolean>;
  /** A notification that shows if the app is out of view. Replaces the last one. */
  schedule(alarm: Alarm): Promise<void>;
  cancel(): Promise<void>;
  /** Alerts now, from the open app. */
  ring(sound: boolean): Promise<void>;
  /** Where the platform lets an app open its notification settings. */
  openSettings?(): Promise<void>;
  /** Where an alarm may come late until the user allows exact ones. */
  openExactSettings?(): Promise<void>;
}
