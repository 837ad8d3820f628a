import type { z } from 'zod';
import { MAX_BULK_ITEMS } from '../../../domain/limits';
import type { CreateExportRequest } from '../../../domain/schemas/items';
import type { ApiClient } from './apiClient';

/** A link to one export of all `body.items`, however many requests it takes to name them. */
export async function requestSelectionLink<Link extends { id: string }>(
  api: ApiClient,
  path: string,
  linkSchema: z.ZodType<Link>,
  body: CreateExportRequest,
): Promise<Link> {
  const link = await api.request('POST', path, linkSchema, {
    body: { ...body, items: body.items.slice(0, MAX_BULK_ITEMS) },
  });
  const items = body.items.slice(MAX_BULK_ITEMS);
  return items.length > 0
    ? requestSelectionLink(api, path, linkSchema, {
        ...body,
        items,
        baseExportId: link.id,
      })
    : link;
}
