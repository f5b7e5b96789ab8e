import {
  noop,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  /** Replaces the list with its first page. `refetch` requests every loaded page, one after another. */
  reloadFirstPage: () => Promise<void>;
};

type Cursor = string | undefined;

type InfiniteOptions<Item> = UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>;

interface PagedQueryOptions<Item> extends Omit<
  InfiniteOptions<Item>,
  "queryFn" | "initialPageParam" | "getNextPageParam" | "select"
> {
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>, Cursor>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** A query of a cursor-paged list, whose `data` is the items of all loaded pages. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const infiniteOptions: InfiniteOptions<Item> = {
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
  };

  async function reloadFirstPage(): Promise<void> {
    await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
    // A failure keeps the loaded pages, and is reported through the query's `error`.
    await queryClient.infiniteQuery({ ...infiniteOptions, pages: 1, staleTime: 0 }).catch(noop);
  }

  return { ...useInfiniteQuery(infiniteOptions), reloadFirstPage };
}
