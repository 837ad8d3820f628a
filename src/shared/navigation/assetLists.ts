import { v4 as createUuid } from 'uuid';

const MAX_STORED_LISTS = 8;

/** By asset id: its project, and the version to open. */
export type AssetLocations = Record<
  string,
  { projectId: string; versionId: string }
>;

/** An ordered list that one screen hands to another. It is too long for route parameters. */
interface AssetList {
  assetIds: string[];
  /** For a list of particular versions, which may span projects. */
  locations?: AssetLocations;
  /** Set by the Player, so that the Browser can return to it. */
  lastViewedAssetId?: string;
}

const assetLists = new Map<string, AssetList>();

export function storeAssetList(
  assetIds: string[],
  locations?: AssetLocations,
): string {
  const assetListId = createUuid();
  assetLists.set(assetListId, { assetIds, locations });
  for (const staleId of [...assetLists.keys()].slice(0, -MAX_STORED_LISTS)) {
    assetLists.delete(staleId);
  }
  return assetListId;
}

/** Undefined after a reload or from a link. */
export function findAssetList(
  assetListId: string | undefined,
): AssetList | undefined {
  return assetListId === undefined ? undefined : assetLists.get(assetListId);
}

export function markAssetViewed(
  assetListId: string | undefined,
  assetId: string,
): void {
  const assetList = findAssetList(assetListId);
  if (assetList) {
    assetList.lastViewedAssetId = assetId;
  }
}
