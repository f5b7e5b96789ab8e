import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderApp } from "@/test/render";

it("sets the style on the native screen that shows Sign in, on iOS only", async () => {
  await renderApp("/", { account: null });

  const lightScreens = screen.container.queryAll(({ props }) => props.statusBarStyle === "light");
  expect(lightScreens).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});
