import { round, uniq } from 'es-toolkit';
import { buildNoteTimeline } from '../../../../domain/noteTimeline';
import type { Asset } from '../../../../domain/schemas/assets';
import { formatSmpte } from '../../../../domain/timeFormat';
import { matchAnyId, type Executor } from '../../platform/database';
import { writeCsvDocument, type Cell } from '../exports/formats/csvDocument';
import { listFieldRows } from '../fields/records';
import type { FieldDefinitionRow } from '../fields/tables';
import { users } from '../users/tables';
import type { ListedAsset } from './listedAssets';

type Column = [
  header: string,
  getCell: (entry: ListedAsset) => Cell | undefined,
];
type UserNames = ReadonlyMap<unknown, string>;

const STATUS_LABELS: Record<Asset['status'], string> = {
  none: '',
  in_progress: 'In progress',
  needs_review: 'Needs review',
  approved: 'Approved',
  rejected: 'Rejected',
};

const VERDICT_LABELS: Record<Asset['verdict'], string> = {
  waiting: 'Waiting',
  approved: 'Approved',
  rejected: 'Changes requested',
};

async function loadUserNames(
  executor: Executor,
  entries: ListedAsset[],
  fields: FieldDefinitionRow[],
): Promise<UserNames> {
  const userFields = fields.filter(field => field.type === 'user');
  const userIds = entries
    .flatMap(({ asset }) => [
      asset.uploaderId,
      ...userFields.map(field => asset.custom[field.id]),
    ])
    .filter(id => typeof id === 'string');
  const rows = await executor
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(matchAnyId(users.id, uniq(userIds)));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

function buildCustomColumn(
  { id, name, type, options }: FieldDefinitionRow,
  userNames: UserNames,
): Column {
  return [
    name,
    ({ asset }) => {
      const value = asset.custom[id];
      if (type === 'select') {
        return options?.find(option => option.id === value)?.label;
      }
      return type === 'user' ? userNames.get(value) : value;
    },
  ];
}

function formatTimecode(asset: Asset, edge: 'first' | 'last'): Cell {
  const timeline = buildNoteTimeline(asset);
  return (
    timeline &&
    formatSmpte(timeline, edge === 'first' ? 0 : timeline.frameCount - 1)
  );
}

function listColumns(
  fields: FieldDefinitionRow[],
  userNames: UserNames,
): Column[] {
  return [
    ['Name', ({ asset }) => asset.name],
    ['Folder', ({ folderNames }) => folderNames.join('/')],
    ['File', ({ fileName }) => fileName],
    ['Version', ({ asset }) => asset.versionNumber],
    ['Status', ({ asset }) => STATUS_LABELS[asset.status]],
    ['Verdict', ({ asset }) => VERDICT_LABELS[asset.verdict]],
    ['Rating', ({ asset }) => asset.rating || null],
    ['Tags', ({ asset }) => asset.tags.join(', ')],
    ...fields.map(field => buildCustomColumn(field, userNames)),
    ['Timecode in', ({ asset }) => formatTimecode(asset, 'first')],
    ['Timecode out', ({ asset }) => formatTimecode(asset, 'last')],
    [
      'Duration (s)',
      ({ asset: { durationMs } }) => durationMs && durationMs / 1000,
    ],
    [
      'Frame rate',
      ({ asset: { frameTiming } }) =>
        frameTiming &&
        round(frameTiming.rateNumerator / frameTiming.rateDenominator, 3),
    ],
    ['Width', ({ asset }) => asset.width],
    ['Height', ({ asset }) => asset.height],
    ['Type', ({ asset }) => asset.mime],
    ['Size (bytes)', ({ asset }) => asset.sizeBytes],
    ['Uploader', ({ asset }) => userNames.get(asset.uploaderId)],
    ['Uploaded', ({ asset }) => asset.createdAt],
  ];
}

/** A CSV with one row per asset. */
export async function writeFieldTable(
  executor: Executor,
  workspaceId: string,
  entries: ListedAsset[],
): Promise<string> {
  const fields = await listFieldRows(executor, [workspaceId]);
  const columns = listColumns(
    fields,
    await loadUserNames(executor, entries, fields),
  );
  return writeCsvDocument([
    columns.map(([header]) => header),
    ...entries.map(entry =>
      columns.map(([, getCell]) => getCell(entry) ?? null),
    ),
  ]);
}
