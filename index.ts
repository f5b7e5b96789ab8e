import { registerRootComponent } from "expo";

import { createApp } from "@/create-app";
import { createDeviceServices } from "@/device-services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

registerRootComponent(createApp(createDeviceServices(apiUrl)));
