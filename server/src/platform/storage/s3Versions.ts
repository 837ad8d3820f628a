import type {
  ListObjectVersionsOutput,
  ObjectVersion,
  S3,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { groupBy, sortBy } from 'es-toolkit';

// A service may have no versions. An operator keeps them by withholding a permission, or with Object Lock.
const REFUSAL_STATUSES = [400, 403, 405, 501];

function ignoreRefusal(error: unknown): void {
  const status = (error as S3ServiceException).$metadata?.httpStatusCode;
  if (!REFUSAL_STATUSES.includes(status ?? 0)) {
    throw error;
  }
}

/** The versions and delete markers of each key that starts with `Prefix`, hidden keys included. */
export async function listVersionsByKey(
  client: S3,
  { Bucket, Key: Prefix }: { Bucket: string; Key: string },
): Promise<Record<string, ObjectVersion[]>> {
  const versions: ObjectVersion[] = [];
  let page: ListObjectVersionsOutput | undefined;
  try {
    do {
      page = await client.listObjectVersions({
        Bucket,
        Prefix,
        KeyMarker: page?.NextKeyMarker,
        VersionIdMarker: page?.NextVersionIdMarker,
      });
      versions.push(...(page.Versions ?? []), ...(page.DeleteMarkers ?? []));
    } while (page.IsTruncated);
  } catch (error) {
    ignoreRefusal(error);
  }
  return groupBy(versions, ({ Key = '' }) => Key);
}

/** Deletes one key's current version last, so after a failure the key is still listed, and unchanged. */
export async function deleteVersions(
  client: S3,
  Bucket: string,
  versions: ObjectVersion[],
): Promise<void> {
  const currentLast = sortBy(versions, [({ IsLatest }) => (IsLatest ? 1 : 0)]);
  try {
    for (const { Key, VersionId } of currentLast) {
      await client.deleteObject({ Bucket, Key, VersionId });
    }
  } catch (error) {
    ignoreRefusal(error);
  }
}
