export interface Clock {
  /** Returns the wall-clock time in epoch milliseconds. The user can set it back. */
  getTime(): number;
}
