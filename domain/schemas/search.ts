import { z } from 'zod';
import { storableTextSchema } from '../text';
import { authorSchema } from './assets';
import { idSchema } from './common';
import { mediaKindSchema } from './media';
import { createTolerantList } from './tolerance';

export const SEARCH_TYPES = ['project', 'folder', 'asset', 'comment'] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];

export const MAX_QUERY_LENGTH = 200;

export const searchQuerySchema = z.object({
  q: storableTextSchema.max(
    MAX_QUERY_LENGTH,
    `A search can have up to ${MAX_QUERY_LENGTH} characters.`,
  ),
  type: z.enum(SEARCH_TYPES).optional(),
  /** Without `type`, lists matching comments after the names. */
  includeComments: z.stringbool().optional(),
  projectId: idSchema.optional(),
  offset: z.coerce.number().int().min(0).default(0),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchFilter = Omit<SearchQuery, 'offset'>;

const itemResultSchema = z.object({
  type: z.enum(SEARCH_TYPES).exclude(['comment']),
  id: idSchema,
  projectId: idSchema,
  name: z.string(),
  /** The names of the project and the folders above the item. */
  path: z.array(z.string()),
  kind: mediaKindSchema.nullable(),
  thumbKey: z.string().nullable(),
  /** The newest version's title, the tags and the text values, where they hold a word which the name lacks. */
  matchedValues: z.array(z.string()),
});

/** `name`, `path`, `kind` and `thumbKey` describe the version that the comment is on. */
const commentResultSchema = itemResultSchema.extend({
  type: z.literal('comment'),
  assetId: idSchema,
  versionId: idSchema,
  /** Null for the asset's newest version. */
  olderVersionNumber: z.int().nullable(),
  text: z.string(),
  ...authorSchema.shape,
  /** A reply with no time or page of its own has its thread's. */
  timecodeMs: z.int().nullable(),
  page: z.int().nullable(),
});
export type CommentResult = z.infer<typeof commentResultSchema>;

const searchResultSchema = z.discriminatedUnion('type', [
  itemResultSchema,
  commentResultSchema,
]);
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = z.object({
  items: createTolerantList(searchResultSchema, { type: SEARCH_TYPES }),
  nextOffset: z.int().nullable(),
  /** More items match than one search ranks. */
  isTruncated: z.boolean(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;
