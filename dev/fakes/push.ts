import type { Push } from "@/services/push";

export type FakePush = Push;

export function createFakePush(): FakePush {
  return { register: async () => "fake-push-token" };
}
