import { ApiError, NO_RESPONSE_STATUS } from "@/api/api-error";
import type { ErrorBody } from "@/api/schema";

interface ApiResult {
  error?: ErrorBody | string;
  response: Response;
}

type SuccessResult<Result> = Extract<Result, { data: unknown }>;

function isSuccessResult<Result extends ApiResult>(result: Result): result is SuccessResult<Result> {
  return result.response.ok;
}

/** Resolves to the body of a successful call, and rejects with an ApiError otherwise. */
export async function unwrapResponse<Result extends ApiResult>(
  call: Promise<Result>,
): Promise<SuccessResult<Result>["data"]> {
  const result = await call.catch((error: unknown) => {
    throw new ApiError(NO_RESPONSE_STATUS, { code: "network_error", message: String(error) });
  });
  if (isSuccessResult(result)) return result.data;

  const { status } = result.response;
  // A proxy's error page is text or empty.
  const body = typeof result.error === "object" ? result.error : { code: "network_error", message: `status=${status}` };
  throw new ApiError(status, body);
}
