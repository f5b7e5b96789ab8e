import { createFakeBilling } from "@/dev/fakes/billing";
import { createFakePush } from "@/dev/fakes/push";
import { createDeviceServices } from "@/device-services";
import type { Services } from "@/services/types";

import { API_URL } from "./fake-api";

/** The device's own components, with a fake for every service that leaves the process. */
export function createFakeServices(sendRequest: (request: Request) => Promise<Response>) {
  return {
    ...createDeviceServices(API_URL),
    sendRequest,
    subscribeToNetwork: () => () => undefined,
    tokenStore: { getToken: jest.fn(), setToken: jest.fn(), deleteToken: jest.fn() },
    files: {
      readBytes: jest.fn(async () => new Uint8Array()),
      storeFile: jest.fn(),
      hasFile: () => true,
      getFileUri: (path) => `file:///documents/${path}`,
      deleteFile: jest.fn(),
      listFilePaths: jest.fn((): string[] => []),
      uploadFile: ({ request }) => sendRequest(request),
    },
    sharing: { shareLink: jest.fn().mockResolvedValue(undefined), shareViewImage: jest.fn(), shareFile: jest.fn() },
    billing: createFakeBilling(),
    push: createFakePush(),
    confirmAction: jest.fn().mockResolvedValue(true),
    printHtml: jest.fn(),
    playHaptic: jest.fn(),
    openSystemSettings: jest.fn(),
    applyAppearance: jest.fn(),
  } satisfies Services;
}
