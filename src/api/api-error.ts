import type { ErrorBody } from "@/api/schema";

/** The `status` of a request that got no response. */
export const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = "ApiError";
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 410);
}

/** Returns whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === NO_RESPONSE_STATUS || error.status === 429 || error.status >= 500)
  );
}
