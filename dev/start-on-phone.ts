import { createDeviceServices } from "@/device-services";
import Constants from "expo-constants";

import { getDevApiUrl, registerDevApp } from "./register-dev-app";

const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";

registerDevApp(createDeviceServices(getDevApiUrl(metroHost)));
