import { identity } from 'es-toolkit';
import type { Overview, RecordType } from '../../domain/schemas/sync';
import type { StoredRecord } from '../shared/device/recordStore';
import {
  applyMigrations,
  defineStoredFormat,
  FIRST_FORMAT_VERSION,
  type Migration,
  type StoredObject,
} from '../shared/device/storedFormat';
import type { QueuedEdit } from './state';
import { STORE_MIGRATIONS, type StoreMigration } from './storeMigrations';

export const STORE_FORMAT_VERSION =
  FIRST_FORMAT_VERSION + STORE_MIGRATIONS.length;

function listMigrations(kind: keyof StoreMigration): Migration[] {
  return STORE_MIGRATIONS.map(migration => migration[kind] ?? identity);
}

export const OVERVIEW_FORMAT = defineStoredFormat<{
  overview: Overview;
  clockOffsetMs: number;
}>(listMigrations('overview'));

export function migrateRecords(
  type: RecordType,
  records: StoredObject[],
  formatVersion: number,
): { id: string }[] {
  const migrations = listMigrations(type);
  return records.map(record =>
    applyMigrations(record, formatVersion, migrations),
  );
}

export function serializeEdit(edit: QueuedEdit): StoredRecord {
  return {
    key: edit.id,
    value: JSON.stringify({ formatVersion: STORE_FORMAT_VERSION, edit }),
  };
}

export function deserializeEdit({ value }: StoredRecord): QueuedEdit {
  const { formatVersion, edit } = JSON.parse(value);
  return applyMigrations(edit, formatVersion, listMigrations('edit'));
}
