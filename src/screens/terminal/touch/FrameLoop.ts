/** A frame that a busy thread has delayed must not turn into a jump. */
const MAX_STEP_MS = 50;

/** Runs one animation at a time, with a step for each display frame. */
export class FrameLoop {
  private requestId: number | null = null;

  get isRunning(): boolean {
    return this.requestId !== null;
  }

  /** Calls `runStep` until it returns false. */
  start(runStep: (elapsedMs: number) => boolean): void {
    this.stop();
    let previousTime = performance.now();
    const handleFrame = (): void => {
      const currentTime = performance.now();
      const shouldContinue = runStep(Math.min(currentTime - previousTime, MAX_STEP_MS));
      previousTime = currentTime;
      this.requestId = shouldContinue ? requestAnimationFrame(handleFrame) : null;
    };
    this.requestId = requestAnimationFrame(handleFrame);
  }

  stop(): void {
    if (this.requestId !== null) {
      cancelAnimationFrame(this.requestId);
      this.requestId = null;
    }
  }
}
