/** The page that opens an asset, at a comment's frame if `commentId` is given. */
export function buildAssetLink(
  serverUrl: string,
  target: { projectId: string; assetId: string; commentId?: string | null },
): string {
  const query = target.commentId ? `?commentId=${target.commentId}` : '';
  return `${serverUrl}/app/projects/${target.projectId}/assets/${target.assetId}${query}`;
}
