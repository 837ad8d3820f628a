import { and, eq, gte, sql } from 'drizzle-orm';
import { upperFirst } from 'es-toolkit';
import { joinFileName, toPortableName } from '../../../../domain/fileNames';
import type { ActivityFilter } from '../../../../domain/schemas/activityLog';
import type { GeneratedFileLink } from '../../../../domain/schemas/downloads';
import type { Executor } from '../../platform/database';
import type {
  FileDescription,
  GeneratedFile,
} from '../../platform/http/fileReplies';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import {
  createDownloadToken,
  readDownloadToken,
} from '../downloads/downloadTokens';
import { writeCsvDocument, type Cell } from '../exports/formats/csvDocument';
import { FILE_TYPES } from '../exports/formats/fileTypes';
import { users } from '../users/tables';
import { describeAction, LOG_ACTIONS } from './actions';
import {
  describeActor,
  ENTRY_COLUMNS,
  matchLogEntries,
  SUBJECT_NAME,
  type EntryRow,
} from './readLog';
import { logEntries, logSubjects } from './tables';

const TOKEN_PURPOSE = 'activity';
export const CSV_ROWS_PER_QUERY = 2000;
const HEADER = [
  'Time (UTC)',
  'Person',
  'Email',
  'Guest',
  'Category',
  'Action',
  'Item',
  'Details',
  'Undone',
];

interface SubjectRow extends EntryRow {
  subjectId: number | null;
  subjectName: string;
  subjectTime: Date | null;
}

function toCells(row: SubjectRow): Cell[] {
  const { entry, subjectId, subjectName, subjectTime } = row;
  const { actorName, actorEmail } = describeActor(row);
  return [
    (subjectTime ?? entry.createdAt)
      .toISOString()
      .slice(0, 19)
      .replace('T', ' '),
    actorName,
    actorEmail,
    entry.isGuest ? 'Yes' : 'No',
    upperFirst(LOG_ACTIONS[entry.action].category),
    upperFirst(describeAction(entry.action, '')),
    subjectId === null ? null : subjectName,
    entry.detail,
    entry.isUndone ? 'Yes' : 'No',
  ];
}

function listRowsAfter(
  executor: Executor,
  projectId: string,
  filter: ActivityFilter,
  lastRow: SubjectRow | undefined,
): Promise<SubjectRow[]> {
  const entryId = lastRow?.entry.id ?? 0;
  return executor
    .select({
      ...ENTRY_COLUMNS,
      subjectId: logSubjects.id,
      subjectName: SUBJECT_NAME,
      subjectTime: logSubjects.createdAt,
    })
    .from(logEntries)
    .leftJoin(users, eq(users.id, logEntries.actorId))
    .leftJoin(
      logSubjects,
      and(
        eq(logSubjects.entryId, logEntries.id),
        // Without this bound, a merge join reads the subjects of all earlier pages again.
        gte(logSubjects.entryId, entryId),
      ),
    )
    .where(
      and(
        matchLogEntries(projectId, filter),
        gte(logEntries.id, entryId),
        sql`(${logEntries.id} > ${entryId} or ${logSubjects.id} > ${lastRow?.subjectId ?? 0})`,
      ),
    )
    .orderBy(logEntries.id, logSubjects.id)
    .limit(CSV_ROWS_PER_QUERY);
}

/** Oldest first, with one row for each subject. */
async function* generateCsv(
  executor: Executor,
  projectId: string,
  filter: ActivityFilter,
): AsyncGenerator<Buffer> {
  yield Buffer.from(writeCsvDocument([HEADER]));
  let rows: SubjectRow[] = [];
  do {
    rows = await listRowsAfter(executor, projectId, filter, rows.at(-1));
    yield Buffer.from(
      writeCsvDocument(rows.map(toCells), { isContinuation: true }),
    );
  } while (rows.length === CSV_ROWS_PER_QUERY);
}

async function describeLogFile(
  { db }: Services,
  viewer: Viewer,
  projectId: string,
): Promise<FileDescription> {
  const { project } = await requireProjectAccess(
    db,
    viewer,
    projectId,
    'manageProject',
  );
  return {
    fileName: toPortableName(joinFileName(project.name, ' activity.csv')),
    mime: FILE_TYPES.csv.mime,
  };
}

export async function exportLog(
  services: Services,
  viewer: Viewer,
  projectId: string,
  filter: ActivityFilter,
): Promise<GeneratedFile> {
  return {
    ...(await describeLogFile(services, viewer, projectId)),
    content: generateCsv(services.db, projectId, filter),
  };
}

export async function createLogLink(
  services: Services,
  viewer: Viewer,
  projectId: string,
  filter: ActivityFilter,
): Promise<GeneratedFileLink> {
  const file = await describeLogFile(services, viewer, projectId);
  const token = createDownloadToken(
    services,
    viewer,
    TOKEN_PURPOSE,
    JSON.stringify({ projectId, filter }),
  );
  return { ...file, url: `/activity-exports/${token}`, sizeBytes: null };
}

/** The file behind a link, with its viewer's access checked again. */
export async function getLogByToken(
  services: Services,
  token: string,
): Promise<GeneratedFile> {
  const { viewer, subject } = await readDownloadToken(
    services,
    TOKEN_PURPOSE,
    token,
  );
  const { projectId, filter } = JSON.parse(subject);
  return exportLog(services, viewer, projectId, filter);
}
