import accounts from "./accounts.json";
import blocks from "./blocks.json";
import breeders from "./breeders.json";
import breeding from "./breeding.json";
import catalog from "./catalog.json";
import chat from "./chat.json";
import common from "./common.json";
import genetics from "./genetics.json";
import inbreeding from "./inbreeding.json";
import labels from "./labels.json";
import listings from "./listings.json";
import media from "./media.json";
import membership from "./membership.json";
import moderation from "./moderation.json";
import nearby from "./nearby.json";
import notifications from "./notifications.json";
import posts from "./posts.json";
import reviews from "./reviews.json";
import search from "./search.json";
import season from "./season.json";
import spreadsheets from "./spreadsheets.json";

/** One file for each feature. Its `errors` maps the feature's API error codes to text. */
export const englishText = {
  accounts,
  blocks,
  breeders,
  breeding,
  catalog,
  chat,
  common,
  genetics,
  inbreeding,
  labels,
  listings,
  media,
  membership,
  moderation,
  nearby,
  notifications,
  posts,
  reviews,
  search,
  season,
  spreadsheets,
};
