import { printAsync } from "expo-print";

import type { PrintJob } from "@/services/types";

export async function printWithSystemDialog({ html, pageWidthPoints, pageHeightPoints }: PrintJob): Promise<void> {
  await printAsync({ html, width: pageWidthPoints, height: pageHeightPoints });
}
