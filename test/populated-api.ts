import type * as Schema from "@/api/schema";
import type { Page } from "@/hooks/use-paged-query";
import { addDaysToIsoDate, formatIsoDate } from "@/utils/calendar-date";

import { buildAccount, buildMembership } from "./factories/accounts";
import { buildMagazine, buildReview } from "./factories/breeders";
import { buildChatMessage, buildInboxEntry, peer } from "./factories/chat";
import { buildBreederSummary, buildListingDetail, buildListingSummary } from "./factories/listings";
import { buildLoungePost, buildPostComment, buildStorySummary } from "./factories/posts";
import {
  buildAnimal,
  buildClutch,
  buildEgg,
  buildListedAnimal,
  buildPairing,
  buildRecordChanges,
} from "./factories/records";
import type { ApiRoutes } from "./fake-api";

const TIMESTAMP = "2026-06-15T12:00:00Z";
const currentDate = formatIsoDate(new Date());
const season = new Date().getFullYear();

const photo: Schema.Photo = {
  url: "https://lamella.example/media/photo.jpg",
  thumbnailUrl: "https://lamella.example/media/photo-thumbnail.jpg",
  thumbhash: "3OcRJYB4d3h/iIeHeEh3eIhw+j2w",
  width: 1600,
  height: 1200,
};
const listing = buildListingSummary({ photo });
const parent: Schema.ListingParent = {
  kind: "recorded",
  name: "Atlas",
  morphs: ["Axanthic"],
  photo,
  sire: null,
  dam: null,
};
const story: Schema.Story = {
  ...buildStorySummary({ cover: photo, summary: "Why colors change at night.", featuredBreeder: peer }),
  author: peer,
  body: `## At dusk\n\nColors **deepen**, says [Ember Scale](/b/ember-scale).\n\n- Mist\n- Wait\n\n![A gecko](${photo.url})`,
};
const records = buildRecordChanges({
  animals: [
    buildListedAnimal({ id: "atlas", name: "Atlas", sex: "male", morphs: ["Lilly White"], photos: [photo] }),
    buildAnimal({ id: "pearl", name: "Pearl", morphs: ["Axanthic"], externalSire: "Onyx" }),
    buildAnimal({
      id: "egg-1",
      season,
      hatchDate: currentDate,
      sireId: "atlas",
      damId: "pearl",
      photos: [photo],
      notes: "Eats well.",
    }),
  ],
  pairings: [buildPairing({ season, pairedOn: addDaysToIsoDate(currentDate, -90) })],
  clutches: [buildClutch({ laidOn: addDaysToIsoDate(currentDate, -60), incubationTempC: 24 })],
  eggs: [
    buildEgg({ expectedHatch: currentDate, status: "hatched", hatchedOn: currentDate, hatchedAnimalId: "egg-1" }),
    buildEgg({ id: "egg-2", index: 2, expectedHatch: currentDate }),
  ],
});

function buildPage<Item>(...items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export const populatedAccount = buildAccount({
  tier: "pro",
  avatar: photo,
  cover: photo,
  city: "Portland, Oregon",
  lat: 45.52,
  lng: -122.68,
});

/** A response with content for every request that a screen sends when it opens. */
export const populatedApiRoutes: ApiRoutes = {
  "GET /blocked-users": buildPage(peer),
  "GET /blocked-users/user-2": { isBlocked: false } satisfies Schema.BlockStatus,
  "GET /breeders/*": buildMagazine({
    ...buildBreederSummary({ avatar: photo, cover: photo }),
    story: "It began with one rescue.",
    offersPickup: true,
    policy: "Live arrival is guaranteed.",
    links: ["https://ember-scale.example"],
  }),
  "GET /breeders/*/listings": buildPage(listing, { ...listing, id: "listing-2" }),
  "GET /breeders/*/reviews": buildPage(buildReview()),
  "GET /chats": buildPage<Schema.ChatSummary>({
    id: "conversation-1",
    peerId: peer.id,
    peer,
    listingPhoto: photo,
    lastMessage: buildChatMessage(),
    lastMessageAt: TIMESTAMP,
    unreadCount: 1,
  }),
  "GET /chats/user-2": {
    peer,
    peerCity: null,
    listing: { id: listing.id, summary: listing },
  } satisfies Schema.ChatThread,
  "GET /chats/user-2/messages": buildPage(
    buildChatMessage({ id: "message-2", sequence: 2, text: null, photo }),
    buildChatMessage(),
  ),
  "GET /currencies": buildPage<Schema.Currency>({ code: "USD", name: "US Dollar", decimalCount: 2 }),
  "GET /inbreeding": {
    coefficient: 0.25,
    ancestors: [
      {
        id: "atlas",
        name: "Atlas",
        sex: "male",
        isDeleted: false,
        photo,
        firstDepths: [0],
        secondDepths: [1],
        share: 1,
      },
    ],
    firstGenerationCount: 0,
    secondGenerationCount: 1,
    maxGenerationCount: 10,
  } satisfies Schema.InbreedingResult,
  "GET /labels/*": { listingId: null } satisfies Schema.PublicLabel,
  "GET /listings": buildPage(listing),
  "GET /listings/count": { count: 1, isCapped: false } satisfies Schema.ListingCount,
  "GET /listings/currencies": { currencies: ["USD"] } satisfies Schema.ListingCurrencies,
  "GET /listings/listing-1": buildListingDetail({ photo, photos: [photo], sire: parent, distanceKm: 7.8 }),
  "GET /listings/own-listing": buildListingDetail({
    id: "own-listing",
    animalId: "atlas",
    breederId: populatedAccount.id,
  }),
  "GET /me/listings": buildPage({ ...listing, id: "own-listing", animalId: "atlas", breederId: populatedAccount.id }),
  "GET /me/notification-prefs": {
    chat: true,
    reviews: true,
    lounge: true,
    eggs: true,
    daily: false,
  } satisfies Schema.NotificationToggles,
  "GET /me/saved-listing-ids": { listingIds: [listing.id] } satisfies Schema.SavedListingIds,
  "GET /me/saved-listings": buildPage<Schema.SavedListingEntry>({ id: listing.id, listing }),
  "GET /me/unread-chats": { chatCount: 1 } satisfies Schema.UnreadChats,
  "GET /membership": buildMembership(),
  "GET /nearby-breeders": buildPage<Schema.NearbyBreeder>({
    ...buildBreederSummary({ avatar: photo }),
    lat: 45.59,
    lng: -122.68,
    distanceKm: 7.8,
  }),
  "GET /notifications": buildPage(buildInboxEntry({ photo })),
  "GET /notifications/status": { hasUnread: true } satisfies Schema.InboxStatus,
  "GET /posts": buildPage(buildLoungePost({ photos: [photo] })),
  "GET /posts/post-1": buildLoungePost({ photos: [photo], commentCount: 1 }),
  "GET /posts/post-1/comments": buildPage(buildPostComment()),
  "GET /records": records,
  "GET /saved-searches": buildPage<Schema.SavedSearchDetail>({
    id: "search-1",
    filters: { morph: ["Axanthic"] },
    isEnabled: true,
    createdAt: TIMESTAMP,
  }),
  "GET /stories": buildPage(story, { ...story, id: "story-2" }),
  "GET /stories/story-1": story,
  "PUT /me/push-token": {},
};
