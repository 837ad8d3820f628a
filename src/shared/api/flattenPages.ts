import type { InfiniteData } from '@tanstack/react-query';

export function flattenPages<Item>({
  pages,
}: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap(page => page.items);
}
