/** Every query key starts with one of these roots, so that a write can invalidate another feature's reads. */
export const queryKeyRoots = {
  account: ["account"],
  blocks: ["blocks"],
  breeders: ["breeders"],
  catalog: ["catalog"],
  chat: ["chat"],
  cities: ["cities"],
  inbreeding: ["inbreeding"],
  listings: ["listings"],
  membership: ["membership"],
  moderation: ["moderation"],
  notifications: ["notifications"],
  posts: ["posts"],
  reviews: ["reviews"],
  savedSearches: ["savedSearches"],
  spreadsheets: ["spreadsheets"],
  uploads: ["uploads"],
} as const;
