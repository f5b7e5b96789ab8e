import type { ExpoConfig } from "expo/config";

const BRAND_COLOR = "#24513C";
const LINK_PATH_PREFIXES = ["/b/", "/l/", "/a/"];

/** `assetDirectory` is relative to the project root, which is `dev/` for the dev entry. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const linkHost = new URL(process.env.EXPO_PUBLIC_API_URL ?? "https://lamella.example").hostname;
  return {
    name: "Lamella",
    slug: "lamella",
    version: "1.0.0",
    scheme: "lamella",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: "app.lamella",
      associatedDomains: [`applinks:${linkHost}`],
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: "app.lamella",
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: "https", host: linkHost, pathPrefix })),
        },
      ],
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/foot-mark.png`,
          imageWidth: 120,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: "#10140F" },
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: "Choose photos of your geckos for records, listings, posts and chats.",
          cameraPermission: "Take photos of your geckos for records, listings, posts and chats.",
          microphonePermission: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: "Find breeders near you. Lamella keeps only your approximate area.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-notifications", { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR }],
      [
        "react-native-maps",
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
      "expo-localization",
    ],
    extra: {
      hasMapsKey: {
        ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
        android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
      },
    },
    experiments: { typedRoutes: true, reactCompiler: true },
  };
}

export default createAppConfig("./assets");
