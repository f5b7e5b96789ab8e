import { printAsync, printToFileAsync } from "expo-print";

import { printWithSystemDialog } from "@/services/device/print";

jest.mock("expo-print", () => ({
  Orientation: { portrait: "portrait", landscape: "landscape" },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: "file:///labels.pdf" })),
}));

const ROLL_JOB = { html: "<svg></svg>", pageWidthPoints: 141.73, pageHeightPoints: 85.04 };

function rejectPrint(code: string): void {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

it("renders the page in whole points", async () => {
  await printWithSystemDialog(ROLL_JOB);

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: "<svg></svg>", width: 142, height: 85, textZoom: 100 });
});

it("prints the PDF of a wide page in landscape", async () => {
  await printWithSystemDialog(ROLL_JOB);

  expect(printAsync).toHaveBeenLastCalledWith({ uri: "file:///labels.pdf", orientation: "landscape" });
});

it("resolves when the dialog is cancelled", async () => {
  rejectPrint("ERR_PRINT_INCOMPLETE");

  await expect(printWithSystemDialog(ROLL_JOB)).resolves.toBeUndefined();
});

it("rejects when the job fails", async () => {
  rejectPrint("ERR_PRINTING_JOB_FAILED");

  await expect(printWithSystemDialog(ROLL_JOB)).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});
