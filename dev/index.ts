import "@expo/metro-runtime";

import { Platform } from "react-native";

// Each module imports libraries that throw on the other platform, so only one is loaded.
if (Platform.OS === "web") require("./start-in-browser");
else require("./start-on-phone");
