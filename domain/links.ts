interface AssetTarget {
  projectId: string;
  assetId: string;
  commentId?: string | null;
  versionId?: string;
}

/** The page that opens an asset: at a comment's frame if `commentId` is given, or else on `versionId`. */
export function buildAssetLink(
  serverUrl: string,
  { projectId, assetId, commentId, versionId }: AssetTarget,
): string {
  const versionQuery = versionId ? `?versionId=${versionId}` : '';
  const query = commentId ? `?commentId=${commentId}` : versionQuery;
  return `${serverUrl}/app/projects/${projectId}/assets/${assetId}${query}`;
}
