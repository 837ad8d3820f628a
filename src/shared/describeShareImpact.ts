import type { ShareImpact } from '../../domain/schemas/items';
import { i18n } from '../i18n';

/** A sentence on what a deletion or restore changed on live links; null if it changed none. */
export function describeShareImpact(
  action: 'delete' | 'restore' | 'hide',
  { shares, assetCount }: ShareImpact,
): string | null {
  const [firstShare] = shares;
  if (!firstShare) {
    return null;
  }
  const links = i18n.t('shareImpact.links', {
    count: shares.length,
    title: firstShare.title,
  });
  return i18n.t(`shareImpact.${action}`, { count: assetCount, links });
}
