import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/services/types";

export const systemSharing: Sharing = {
  async shareLink({ title, url }) {
    // Android ignores `url`, and iOS would share the link twice if it were also the message.
    await Share.share(Platform.OS === "ios" ? { title, url } : { title, message: url });
  },
  async shareViewImage(view, fileName) {
    const file = new File(Paths.cache, fileName);
    await file.write(await captureRef(view, { format: "png", result: "base64" }), { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  },
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
