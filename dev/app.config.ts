import { createAppConfig } from "../app.config.ts";

const config = createAppConfig("../assets");

export default {
  ...config,
  platforms: ["ios", "android", "web"],
  web: { favicon: config.icon },
  experiments: { reactCompiler: true },
};
