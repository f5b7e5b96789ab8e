import { retryWithBackoff } from "@/utils/retry-with-backoff";

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it("doubles the delay up to a minute", async () => {
  const attemptSeconds: number[] = [];

  retryWithBackoff(() => Promise.reject(attemptSeconds.push(Date.now() / 1000)));
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it("makes no further attempt once stopped", async () => {
  const attempt = jest.fn().mockRejectedValue(new Error("offline"));

  retryWithBackoff(attempt)();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attempt).toHaveBeenCalledTimes(1);
});
