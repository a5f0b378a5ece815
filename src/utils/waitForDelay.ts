/** With a `delayMs` of 0, it lets touches and rendering run before long work continues. */
export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}
