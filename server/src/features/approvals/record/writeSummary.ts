import { compact, countBy } from 'es-toolkit';
import { formatEmail } from '../../../../../domain/emailDomain';
import type { ApprovalState } from '../../../../../domain/schemas/approvals';
import type { ApprovalRule } from '../../../../../domain/schemas/assets';
import {
  resolveAnswer,
  resolveRequestState,
} from '../../../../../domain/verdict';
import {
  CONTENT_WIDTH,
  getTimeFormatter,
  formatCount,
  PAGE,
  TEXT_STYLES,
} from '../../../platform/pdf/pdfTheme';
import type { PdfWriter } from '../../../platform/pdf/pdfWriter';
import type { StoredRequest } from '../../decisions/storedRequests';
import type { Amendment } from '../tables';
import {
  COLUMNS,
  describeOutcome,
  writeSectionLabel,
  type Outcome,
} from './recordLayout';

const BANNER = { height: 54, padding: 14, textTop: 10 };

const STATE_OUTCOMES: Record<ApprovalState, Outcome> = {
  open: 'waiting',
  approved: 'approved',
  changes_requested: 'rejected',
  cancelled: 'cancelled',
};

const RULE_NAMES: Record<ApprovalRule, string> = {
  everyone: 'Every approver',
  anyone: 'Any one approver',
};

function explainState(request: StoredRequest): string {
  const { versions, cancelledAt, nextRequestId, timeZone } = request;
  const formatTime = getTimeFormatter(timeZone);
  const approvedCount = versions.filter(
    version => version.verdict === 'approved',
  ).length;
  const decidedAt = versions
    .flatMap(({ decisions }) => decisions.map(({ createdAt }) => createdAt))
    .sort()
    .at(-1);
  return compact([
    `${approvedCount} of ${formatCount(versions.length, 'file')} approved`,
    cancelledAt && `Cancelled ${formatTime(cancelledAt)}`,
    !cancelledAt && decidedAt && `Last decision ${formatTime(decidedAt)}`,
    nextRequestId && 'Replaced by a later request',
  ]).join(' · ');
}

async function writeBanner(
  writer: PdfWriter,
  request: StoredRequest,
): Promise<void> {
  const title = describeOutcome(
    STATE_OUTCOMES[request.state],
    TEXT_STYLES.heading,
  );
  const top = writer.y + 10;
  writer.document
    .save()
    .fillOpacity(0.09)
    .roundedRect(PAGE.margin, top, CONTENT_WIDTH, BANNER.height, 6)
    .fill(title[1].color)
    .restore();
  writer.y = top + BANNER.textTop;
  await writer.writeRow([
    {
      indent: BANNER.padding,
      paragraphs: [title, [explainState(request), TEXT_STYLES.body]],
    },
  ]);
  writer.y = top + BANNER.height + 16;
}

function writeFacts(writer: PdfWriter, request: StoredRequest): Promise<void> {
  const formatTime = getTimeFormatter(request.timeZone);
  const facts = Object.entries({
    'REQUESTED BY': request.requesterName ?? 'Former member',
    'REQUESTED ON': formatTime(request.createdAt),
    DUE: request.dueAt ? formatTime(request.dueAt) : 'No due date',
    'WHO MUST APPROVE': RULE_NAMES[request.rule],
  });
  const columnWidth = CONTENT_WIDTH / facts.length;
  return writer.writeRow(
    facts.map(([label, value], index) => ({
      indent: index * columnWidth,
      width: columnWidth - 12,
      paragraphs: [
        [label, TEXT_STYLES.label],
        [value, TEXT_STYLES.body],
      ],
    })),
  );
}

/** It names nobody, since a removed approver is no part of the record. */
function describeAmendment(amendment: Amendment): string {
  const { addedApproverCount, removedApproverCount, newRule } = amendment;
  const { removedObjectorCount, removedFileCount, purgedFileCount } = amendment;
  return compact([
    addedApproverCount &&
      `${formatCount(addedApproverCount, 'approver')} added.`,
    removedApproverCount &&
      `${formatCount(removedApproverCount, 'approver')} removed.`,
    removedObjectorCount &&
      `${formatCount(removedObjectorCount, 'removed approver')} had requested changes.`,
    removedFileCount && `${formatCount(removedFileCount, 'file')} removed.`,
    purgedFileCount &&
      `${formatCount(purgedFileCount, 'file')} deleted for good.`,
    newRule && `Who must approve became "${RULE_NAMES[newRule]}".`,
  ]).join(' ');
}

async function writeApprovers(
  writer: PdfWriter,
  { approvers, versions }: StoredRequest,
): Promise<void> {
  await writeSectionLabel(writer, 'Approvers');
  for (const approver of approvers) {
    const answers = versions.map(({ decisions }) =>
      resolveAnswer(approver, decisions),
    );
    const { approved = 0 } = countBy(answers, answer => answer);
    const outcome = STATE_OUTCOMES[resolveRequestState(answers, false)];
    writer.drawDivider(5);
    await writer.writeRow([
      {
        ...COLUMNS.person,
        paragraphs: [
          approver.name !== null && [approver.name, TEXT_STYLES.strong],
          [formatEmail(approver.email), TEXT_STYLES.subtitle],
        ],
      },
      {
        ...COLUMNS.outcome,
        paragraphs: [
          outcome === 'waiting'
            ? [
                approved ? 'Partly approved' : 'No decision',
                TEXT_STYLES.subtitle,
              ]
            : describeOutcome(outcome),
        ],
      },
      {
        ...COLUMNS.time,
        paragraphs: [
          versions.length > 1 && [
            `${approved} of ${versions.length} approved`,
            TEXT_STYLES.body,
          ],
        ],
      },
    ]);
  }
}

export async function writeSummary(
  writer: PdfWriter,
  request: StoredRequest,
): Promise<void> {
  const formatTime = getTimeFormatter(request.timeZone);
  await writeBanner(writer, request);
  await writeFacts(writer, request);
  const sections = {
    Message: request.message,
    'Changes to the request': request.amendments
      .map(
        entry => `${formatTime(entry.createdAt)}: ${describeAmendment(entry)}`,
      )
      .join('\n'),
  };
  for (const [label, text] of Object.entries(sections)) {
    if (text) {
      await writeSectionLabel(writer, label);
      await writer.writeText(text, TEXT_STYLES.body);
    }
  }
  await writeApprovers(writer, request);
}
