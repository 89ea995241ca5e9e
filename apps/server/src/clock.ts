/** The source of the current time for the sync schedule and the response cache. */
export abstract class Clock {
  /** Returns milliseconds since the Unix epoch. */
  abstract now(): number;
}
