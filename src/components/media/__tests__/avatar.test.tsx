import { screen } from "@testing-library/react-native";

import { Avatar } from "@/components/media/avatar";
import { renderWithProviders } from "@/test/render";

it.each([
  ["Fern & Hollow Geckos", "FH"],
  ["🦎 nora (Portland)", "NP"],
  ["게코하우스", "게"],
  ["🦎🦎", "🦎"],
])("abbreviates %p as %p", async (name, expectedInitials) => {
  await renderWithProviders(<Avatar name={name} photo={null} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
