const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Calls `attempt` until it resolves, doubling the delay after each rejection. Returns the function that stops it. */
export function retryWithBackoff(attempt: () => Promise<unknown>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function runAttempt(delayMs: number): void {
    attempt().catch(() => {
      if (!isStopped) timer = setTimeout(() => runAttempt(Math.min(delayMs * 2, MAX_DELAY_MS)), delayMs);
    });
  }

  runAttempt(INITIAL_DELAY_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
