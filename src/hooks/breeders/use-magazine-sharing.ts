import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { ComponentRef } from "react";
import type { View } from "react-native";

import type { Magazine } from "@/api/schema";
import { useServices } from "@/hooks/use-services";

interface MagazineSharing {
  shareLink: () => void;
  copyLink: () => void;
  saveCard: (cardView: ComponentRef<typeof View>) => void;
  isCopied: boolean;
  isSavingCard: boolean;
  error: Error | null;
}

export function useMagazineSharing({ name, slug, shareUrl }: Magazine): MagazineSharing {
  const { sharing, playHaptic } = useServices();
  const shareMutation = useMutation({ mutationFn: () => sharing.shareLink({ title: name, url: shareUrl }) });
  const copyMutation = useMutation({
    mutationFn: () => setStringAsync(shareUrl),
    onSuccess: () => playHaptic("success"),
  });
  const cardMutation = useMutation({
    mutationFn: (cardView: ComponentRef<typeof View>) => sharing.shareViewImage(cardView, `${slug}-qr-card.png`),
  });
  return {
    shareLink: shareMutation.mutate,
    copyLink: copyMutation.mutate,
    saveCard: cardMutation.mutate,
    isCopied: copyMutation.isSuccess,
    isSavingCard: cardMutation.isPending,
    error: shareMutation.error ?? copyMutation.error ?? cardMutation.error,
  };
}
