import type { ErrorBody } from "@/api/schema";

export const API_URL = "https://lamella.example";

interface RecordedRequest {
  /** Method and path, such as `GET /me`. */
  route: string;
  query: URLSearchParams;
  body: unknown;
}

/** Maps a route to its JSON body, or to a function that returns a body or a Response, or throws to act offline. */
export type ApiRoutes = Record<string, object | ((request: RecordedRequest) => unknown)>;

export function createErrorResponse(status: number, code: string, fields?: ErrorBody["fields"]): Response {
  return new Response(JSON.stringify({ code, message: code, fields }), { status });
}

/** `*` in a route matches one path segment. A request without a route gets a 404. */
export function createFakeApi(routes: ApiRoutes) {
  const requests: RecordedRequest[] = [];

  async function sendRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const recordedRequest = { route, query: url.searchParams, body: JSON.parse((await request.text()) || "null") };
    requests.push(recordedRequest);

    const handler = Object.entries(routes).find(([pattern]) =>
      new RegExp(`^${pattern.replaceAll("*", "[^/]+")}$`).test(route),
    )?.[1];
    if (handler === undefined) return createErrorResponse(404, "not_found");
    const result = typeof handler === "function" ? await handler(recordedRequest) : handler;
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  }

  return { requests, sendRequest };
}
