import { router } from "expo-router";

/** Goes back, or to Discover if a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
