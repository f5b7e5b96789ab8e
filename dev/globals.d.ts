import type { PrintJob } from "@/services/types";

import type { FakeBilling } from "./fakes/billing";
import type { FakePush } from "./fakes/push";

/** What the dev entry and Playwright exchange. */
declare global {
  var lamellaApiUrl: string | undefined;
  var lamellaFakes: { billing: FakeBilling; push: FakePush };
  var lamellaLastPrintJob: PrintJob | undefined;
}
