const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Doubles with each failure. The spread keeps devices from all returning at once after an outage. */
const retryDelay = (failures: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);

/** Runs a task on request and on a timer, never twice at once, and backs off while it fails. */
export class RepeatingTask {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> | null = null;
  private wantedAgain = false;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly everyMs: number,
  ) {}

  /** Settles when a run that began after this call has ended, well or not. */
  now(): Promise<void> {
    this.wantedAgain = true;
    return (this.running ??= this.run());
  }

  /** For new work, which is no reason to cut a backoff short. */
  unlessBackingOff() {
    if (this.failures === 0) void this.now();
  }

  async stop() {
    this.stopped = true;
    clearTimeout(this.timer);
    await this.running;
  }

  private async run() {
    clearTimeout(this.timer);
    while (this.wantedAgain && !this.stopped) {
      this.wantedAgain = false;
      this.failures = await this.task().then(
        () => 0,
        () => this.failures + 1,
      );
    }
    this.running = null;
    if (!this.stopped)
      this.timer = setTimeout(() => void this.now(), this.failures ? retryDelay(this.failures) : this.everyMs);
  }
}
