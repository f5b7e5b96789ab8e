export interface Push {
  /** Resolves to the device's push token, or to null without one. */
  register: () => Promise<string | null>;
}
