import { z } from 'zod';

export const PAGE_SIZE = 30;
export const MAX_PAGE = 100_000;

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1),
});

const pageShape = { page: z.int(), pageSize: z.int(), total: z.int() };

export interface ListPage<Item> {
  items: Item[];
  page: number;
  pageSize: number;
  total: number;
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<typeof pageShape & { items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema), ...pageShape });
}

export function getPageOffset(page: number): number {
  return (page - 1) * PAGE_SIZE;
}

export function createListPage<Item>(items: Item[], page: number, total: number): ListPage<Item> {
  return { items, page, pageSize: PAGE_SIZE, total };
}

export function paginateItems<Item>(allItems: readonly Item[], page: number): ListPage<Item> {
  const offset = getPageOffset(page);
  return createListPage(allItems.slice(offset, offset + PAGE_SIZE), page, allItems.length);
}

export function getNextPage({ page, pageSize, total }: ListPage<unknown>): number | undefined {
  return page * pageSize < total ? page + 1 : undefined;
}
