import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingVersion } from '../../../../../domain/schemas/approvals';
import { useOpenShareLink } from '../../../../shared/navigation/useOpenShareLink';
import { describeDueDate } from '../../describeRequest';
import { useOpenVersion } from '../../hooks/useOpenVersion';
import { locateVersions } from '../../waitingRows';
import { FileSummary } from '../FileSummary';
import { WaitingRow } from './WaitingRow';

interface Props {
  version: PendingVersion;
  /** The Player swipes through these. */
  allVersions: PendingVersion[];
  now: Date;
}

export function PendingVersionRow({
  version,
  allVersions,
  now,
}: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const openInPlayer = useOpenVersion();
  const openShareLink = useOpenShareLink();
  const { assetId, shareToken, requesterName, dueAt } = version;

  const openVersion = (): void => {
    if (shareToken) {
      openShareLink({ token: shareToken }, assetId);
    } else {
      openInPlayer(version, locateVersions(allVersions, version));
    }
  };
  const details = compact([
    version.projectName,
    version.versionNumber > 1 &&
      t('version', { number: version.versionNumber }),
    requesterName && t('from', { name: requesterName }),
  ]);
  return (
    <WaitingRow onPress={openVersion}>
      <FileSummary
        version={version}
        title={version.name}
        details={details.join(' · ')}
        status={dueAt ? describeDueDate(dueAt, now) : null}
      />
    </WaitingRow>
  );
}
