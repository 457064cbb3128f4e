export interface ScreenPrivacy {
  /** Hides or shows the app's content in the system's app switcher. */
  setProtectionEnabled(isEnabled: boolean): Promise<void>;
  /** Closes the share sheet and the web page, which iOS draws above the lock screen. */
  dismissNativeModals(): void;
}
