/** What App Lock needs from the phone. */
export interface AppLockDevice {
  /** Reports whether the phone has a passcode. Biometrics cannot be enrolled without one. */
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics, with the passcode as fallback. Resolves false on failure or cancellation. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Hides or shows the app's image in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
  /** Returns milliseconds on a clock that the user cannot set. It may pause while the phone sleeps. */
  getMonotonicTime(): number;
}
