/** Each method rejects if the phone cannot open its target. */
export interface Links {
  dialNumber(phoneNumber: string): Promise<void>;
  composeTextMessage(phoneNumber: string, body: string | null): Promise<void>;
  openWebPage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
