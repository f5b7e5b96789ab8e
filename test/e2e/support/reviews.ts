import type { OwnReview, ReviewWrite } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";

import type { TestUser } from "./users";

export function seedReview(author: TestUser, breeder: TestUser, fields: Partial<ReviewWrite> = {}): Promise<OwnReview> {
  const params = { path: { slug: breeder.account.slug } };
  const body = { stars: 5, text: "Healthy and exactly as described.", ...fields };
  return unwrapResponse(author.api.PUT("/breeders/{slug}/review", { params, body }));
}
