import { compact } from 'es-toolkit';
import type { Asset, Decision, Version } from '../../../domain/schemas/assets';
import { findConflictingVerdict } from '../../../domain/verdict';
import { i18n } from '../../i18n';
import type { ColorName } from '../../shared/theme/palette';
import type { IconName } from '../../shared/ui/Icon';
import { VERDICT_STYLES } from '../../shared/ui/verdictStyles';
import { describeVersionApproval } from '../approvals/versionApproval';
import { getAssetStatusAppearance } from '../fields/statusAppearance';
import { describeDecision, listStandingDecisions } from './decisions';

// On a narrow phone each entry takes a line from the comment list.
const MAX_ENTRIES = 2;

interface SummaryEntry {
  icon: IconName;
  color: ColorName;
  text: string;
  isVerdict: boolean;
}

interface SummarySubject {
  asset: Asset;
  version: Version;
  /** On `version`. */
  decisions: Decision[];
  viewerId: Decision['authorId'];
  showsStatus: boolean;
  now: Date;
}

/** The verdict, where neither Status nor the names of those who decided would tell it. */
function findVerdictEntry({
  asset,
  version: { versionId, versionNumber, verdict, approval },
  decisions,
  showsStatus,
}: SummarySubject): SummaryEntry | null {
  const entry = {
    ...VERDICT_STYLES[verdict],
    text: i18n.t(`verdicts.${verdict}`),
    isVerdict: true,
  };
  if (versionId !== asset.versionId) {
    const text = i18n.t('decisions.olderVerdict', {
      ns: 'player',
      number: versionNumber,
      verdict: entry.text,
    });
    return { ...entry, text };
  }
  if (showsStatus && findConflictingVerdict(asset)) {
    const { icon, color, description } = getAssetStatusAppearance(asset);
    return { icon, color, text: description, isVerdict: true };
  }
  return verdict === 'waiting' && decisions.length > 0 && !approval
    ? entry
    : null;
}

/** The verdict if it needs saying, who requested changes, how many approvers have approved, then who. */
export function listSummaryEntries(subject: SummarySubject): SummaryEntry[] {
  const standingDecisions = listStandingDecisions(subject.decisions);
  const [rejection, approval] = (['rejected', 'approved'] as const).map(
    status => {
      const [latest, ...others] = standingDecisions.filter(
        decision => decision.status === status,
      );
      return (
        latest && {
          ...VERDICT_STYLES[status],
          text: describeDecision(latest, subject.viewerId, others.length),
          isVerdict: false,
        }
      );
    },
  );
  const progress = describeVersionApproval(subject.version, subject.now);
  return compact([
    findVerdictEntry(subject),
    rejection,
    progress && { ...progress, isVerdict: true },
    approval,
  ]).slice(0, MAX_ENTRIES);
}
