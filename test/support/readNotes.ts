import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse } from 'csv-parse/sync';
import type { ApiActor } from '../../dev/apiActor';

export function requestNotes(
  actor: ApiActor,
  asset: { id: string },
  query: Record<string, string>,
) {
  return actor.send(
    'GET',
    `/assets/${asset.id}/notes?${new URLSearchParams(query)}`,
  );
}

export function parseCsv(content: Buffer | string) {
  return parse<Record<string, string>>(content, { bom: true, columns: true });
}

export function parseXml(content: Buffer) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    content.toString(),
    'text/xml',
  );
}
