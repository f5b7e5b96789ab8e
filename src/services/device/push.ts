import type { Push } from "@/services/push";

export const devicePush: Push = { register: async () => null };
