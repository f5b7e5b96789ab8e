import { fireEvent, render, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { ArticleMarkdown } from "@/components/posts/article-markdown";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

it("opens an https link", async () => {
  await render(<ArticleMarkdown source="[Care sheet](https://example.com/care)" />);

  await fireEvent.press(screen.getByRole("link", { name: "Care sheet" }));

  expect(openURL).toHaveBeenCalledWith("https://example.com/care");
});

it.each([
  "[Tap](javascript:alert(1))",
  "[Tap](lamella://settings/delete-account)",
  "<javascript:alert(1)>",
  "<img src=x onerror=alert(1)>",
])("shows %s as plain text", async (source) => {
  await render(<ArticleMarkdown source={source} />);

  expect(screen.getByText(source)).toBeOnTheScreen();
  expect(screen.queryByRole("link")).toBeNull();
});

it("marks a heading for screen readers", async () => {
  await render(<ArticleMarkdown source="## The numbers" />);

  expect(screen.getByRole("heading", { name: "The numbers" })).toBeOnTheScreen();
});
