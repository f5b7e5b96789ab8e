import { useEffect } from "react";

import { useAccount } from "@/hooks/accounts/use-account";
import { useServices } from "@/hooks/use-services";
import { deleteUnreferencedPhotos } from "@/state/media/local-photos";

export function useLocalPhotoCleanup(): void {
  const { files } = useServices();
  const userId = useAccount().id;
  useEffect(() => deleteUnreferencedPhotos(files, userId), [files, userId]);
}
