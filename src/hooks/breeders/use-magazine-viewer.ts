import { router, type Href } from "expo-router";

import type { Magazine } from "@/api/schema";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { t } from "@/i18n";

interface MagazineViewer {
  isOwner: boolean;
  openChat: () => void;
  /** "Write review", or "Edit review" if the viewer has written one. */
  reviewAction: { label: string; onPress: () => void };
}

/** What the viewer can do on `magazine`. While signed out, each action opens Sign in, which returns to the page. */
export function useMagazineViewer(magazine: Magazine): MagazineViewer {
  const account = useOptionalAccount();
  const openProtectedRoute = (href: Href) => router.navigate(account ? href : "/sign-in");
  return {
    isOwner: account?.id === magazine.id,
    openChat: () => openProtectedRoute(`/chats/${magazine.id}`),
    reviewAction: {
      label: t(magazine.ownReview ? "reviews.edit" : "reviews.write"),
      onPress: () => openProtectedRoute(`/b/${magazine.slug}/review`),
    },
  };
}
