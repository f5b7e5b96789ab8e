import { act, fireEvent, screen } from "@testing-library/react-native";

import { AppText } from "@/components/ui/app-text";
import { PagedList } from "@/components/ui/paged-list";
import { usePagedQuery, type Page } from "@/hooks/use-paged-query";
import { renderWithProviders } from "@/test/render";

type FetchPage = (cursor: string | undefined) => Promise<Page<{ id: string }>>;

function TestList({ fetchPage }: { fetchPage: FetchPage }) {
  const query = usePagedQuery({ queryKey: ["test"], fetchPage });
  return <PagedList query={query} renderItem={(item) => <AppText>{item.id}</AppText>} />;
}

async function renderTwoPages() {
  const fetchPage = jest.fn(async (cursor: string | undefined) =>
    cursor ? { items: [{ id: "second" }], nextCursor: null } : { items: [{ id: "first" }], nextCursor: "cursor" },
  );
  await renderWithProviders(<TestList fetchPage={fetchPage} />);
  await fireEvent(await screen.findByText("first"), "endReached");
  await screen.findByText("second");
  return fetchPage;
}

async function pullToRefresh() {
  const [scrollView] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));
  await act(() => scrollView?.props.refreshControl.props.onRefresh());
}

it("shows the refreshed first page without waiting for the later pages", async () => {
  const fetchPage = await renderTwoPages();
  fetchPage.mockReturnValue(new Promise(() => undefined));
  fetchPage.mockResolvedValueOnce({ items: [{ id: "newest" }], nextCursor: "cursor" });

  await pullToRefresh();

  expect(screen.getByText("newest")).toBeOnTheScreen();
});

it("keeps the loaded pages when a refresh fails", async () => {
  const fetchPage = await renderTwoPages();
  fetchPage.mockRejectedValue(new Error("request failed"));

  await pullToRefresh();

  expect(screen.getByText("second")).toBeOnTheScreen();
});
