import { router, type Href } from "expo-router";

export type RoutePath = Extract<Href, string>;

/** Goes back, or to Discover if a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
