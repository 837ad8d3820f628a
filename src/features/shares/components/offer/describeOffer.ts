import type { VersionOffer } from '../../../../../domain/schemas/versionOffers';
import { i18n } from '../../../../i18n';

/** Such as "Put v2 on the link?" */
export function describeOffer({ versions, shares }: VersionOffer): string {
  return i18n.t('shares:offer.question', {
    count: versions.length,
    number: versions[0]?.versionNumber ?? 0,
    links: i18n.t('shares:offer.links', { count: shares.length }),
  });
}
