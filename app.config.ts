import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidColorsNight, withAndroidStyles } from "expo/config-plugins";

const BRAND_COLOR = "#24513C";
const DARK_BRAND_COLOR = "#A3D0A6";
const LINK_PATH_PREFIXES = ["/b/", "/l/", "/a/"];

/** `assetDirectory` is relative to the project root, which is `dev/` for the dev entry. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const linkHost = new URL(process.env.EXPO_PUBLIC_API_URL ?? "https://lamella.example").hostname;
  return {
    name: "Lamella",
    slug: "lamella",
    version: "1.1.0",
    scheme: "lamella",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: "app.lamella",
      associatedDomains: [`applinks:${linkHost}`],
      config: { usesNonExemptEncryption: false },
      // The share sheet needs this text for Save Image.
      infoPlist: { NSPhotoLibraryAddUsageDescription: "Save a breeder’s QR card to your photos." },
    },
    android: {
      package: "app.lamella",
      allowBackup: false,
      // Libraries add these. WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
      blockedPermissions: [
        "android.permission.ACCESS_FINE_LOCATION",
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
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
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
          isIosReducedAccuracyByDefault: true,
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
      // The text is English, so a right-to-left system language must not mirror the layout.
      ["expo-localization", { supportsRTL: false }],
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

/** Android's alerts, date picker and text selection use the theme's accent color, which is teal by default. */
function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const styledConfig = withAndroidStyles(config, (mod) => {
    const accentItem = {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    };
    return { ...mod, modResults: Styles.assignStylesValue(mod.modResults, accentItem) };
  });
  return withAndroidColorsNight(styledConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name: "colorPrimary", value: DARK_BRAND_COLOR }),
  }));
}

export default withAndroidAccentColor(createAppConfig("./assets"));
