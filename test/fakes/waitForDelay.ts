/** Sets no timer for a delay of 0, so tests with fake timers need not advance them. */
export async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}
