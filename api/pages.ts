import type { Page } from '@chulgo/domain';

/** The `infiniteQueryOptions` of every list. */
export const byCursor = {
  initialPageParam: '',
  getNextPageParam: (last: Page<unknown>) => last.nextCursor,
};

export function pageCall(url: string, cursor: string, filter?: object) {
  return { url, params: { ...filter, cursor } };
}

/** A list's query without its cursor. */
export type ListFilter<Query> = Partial<Omit<Query, 'cursor'>>;

/** The rows of every page that has been loaded. */
export function itemsOf<Item>(data?: { pages: Page<Item>[] }): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
