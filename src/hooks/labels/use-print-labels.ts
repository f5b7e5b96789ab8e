import { useMutation } from "@tanstack/react-query";
import { Asset } from "expo-asset";

import { fontAssets, fontFamilies } from "@/constants/text-variants";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import type { FileStore } from "@/services/types";
import { showToast } from "@/state/toast";
import { renderLabelDocument, type EmbeddedFont, type LabelJob } from "@/utils/labels/label-document";
import { LABEL_FONTS, type LabelFont } from "@/utils/labels/text-fitting";

const POINTS_PER_MM = 72 / 25.4;

/** The web view that prints has no access to the app's fonts, so the document carries the bundled files. */
async function loadEmbeddedFont(files: FileStore, name: LabelFont): Promise<EmbeddedFont> {
  const asset = await Asset.fromModule(fontAssets[fontFamilies[name]]).downloadAsync();
  const bytes = await files.readBytes(asset.localUri ?? asset.uri);
  return { name, base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")) };
}

export function usePrintLabels(): { printLabels: (job: LabelJob) => void; isPrinting: boolean } {
  const { files, printHtml } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async (job: LabelJob) => {
      const fonts = await Promise.all(LABEL_FONTS.map((name) => loadEmbeddedFont(files, name)));
      await printHtml({
        html: await renderLabelDocument(job, fonts),
        pageWidthPoints: job.paper.page.width * POINTS_PER_MM,
        pageHeightPoints: job.paper.page.height * POINTS_PER_MM,
      });
    },
    onError: () => showToast({ text: t("labels.printFailed"), isError: true }),
  });
  return { printLabels: mutate, isPrinting: isPending };
}
