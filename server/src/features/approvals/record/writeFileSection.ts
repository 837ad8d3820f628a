import { formatEmail } from '../../../../../domain/emailDomain';
import { formatClockDuration } from '../../../../../domain/timeFormat';
import {
  getTimeFormatter,
  formatCount,
  TEXT_STYLES,
} from '../../../platform/pdf/pdfTheme';
import {
  PARAGRAPH_GAP,
  type Cell,
  type PdfWriter,
} from '../../../platform/pdf/pdfWriter';
import type { FigureLoader } from '../../../platform/pdf/storedPictures';
import { isolateText, joinDetails } from '../../../platform/text/layOutText';
import type { StoredRequest } from '../../decisions/storedRequests';
import {
  describeNote,
  formatNotePosition,
  POSITION_STYLE,
} from '../../notes/pdf/noteParagraphs';
import type {
  RecordedDecision,
  RecordedFile,
  RecordedThread,
} from './loadRecord';
import { COLUMNS, describeOutcome, writeSectionLabel } from './recordLayout';
import { getShownName } from './requestHistory';

const PICTURE_SIZE = { width: 152, height: 114 };
const POSITION_COLUMN_WIDTH = 76;
/** The picture and the first decision stay together. */
const MIN_SECTION_HEIGHT = 190;

const ENDINGS = {
  replaced: 'Changed',
  withdrawn: 'Withdrawn',
  set_aside: 'Set aside',
};

function describeFile(request: StoredRequest, file: RecordedFile): Cell {
  const { versionNumber, checksum, durationMs } = file;
  const currentName = getShownName(request, file);
  const name = file.requestedName ?? currentName;
  const number = file.requestedNumber ?? versionNumber;
  const facts = joinDetails([
    `Version ${number}`,
    durationMs !== null && formatClockDuration(durationMs),
    formatCount(file.sizeBytes, 'byte'),
  ]);
  const laterEvents = joinDetails([
    (currentName !== name || versionNumber !== number) &&
      `Now version ${versionNumber} of ${currentName}`,
    file.isTrashed && 'In the Trash',
  ]);
  const missingChecksum =
    checksum === null ? 'Still being calculated' : 'The original is missing';
  return {
    indent: PICTURE_SIZE.width + 16,
    paragraphs: [
      [name, TEXT_STYLES.heading],
      [facts, TEXT_STYLES.subtitle],
      laterEvents !== '' && [laterEvents, TEXT_STYLES.subtitle],
      file.verdict === 'waiting'
        ? ['Not approved', TEXT_STYLES.strong]
        : describeOutcome(file.verdict),
      PARAGRAPH_GAP,
      ['CHECKSUM', TEXT_STYLES.label],
      [checksum || missingChecksum, { ...TEXT_STYLES.body, size: 7.75 }],
    ],
  };
}

function describeDecision(
  decision: RecordedDecision,
  timeZone: string,
): Cell[] {
  const { approver, status, state, setAsideByName } = decision;
  const formatTime = getTimeFormatter(timeZone);
  const name = decision.isAccountDeleted ? 'Deleted account' : approver.name;
  const outcome = describeOutcome(status);
  const actor = setAsideByName ? ` by ${isolateText(setAsideByName)}` : '';
  return [
    {
      ...COLUMNS.person,
      paragraphs: [
        name !== null && [name, TEXT_STYLES.body],
        [
          `${isolateText(formatEmail(approver.email))} · verified`,
          TEXT_STYLES.detail,
        ],
      ],
    },
    {
      ...COLUMNS.outcome,
      paragraphs:
        state === 'standing'
          ? [outcome]
          : [
              [outcome[0], TEXT_STYLES.subtitle],
              [
                `${ENDINGS[state]}${actor}, ${formatTime(decision.updatedAt)}`,
                { ...TEXT_STYLES.detail, weight: 600 },
              ],
            ],
    },
    {
      ...COLUMNS.time,
      paragraphs: [[formatTime(decision.createdAt), TEXT_STYLES.body]],
    },
  ];
}

function describeThread(
  { root, replies, timeline, versionNumber }: RecordedThread,
  file: RecordedFile,
  timeZone: string,
): Cell[] {
  const formatTime = getTimeFormatter(timeZone);
  return [
    {
      width: POSITION_COLUMN_WIDTH,
      paragraphs: [
        [formatNotePosition(timeline, root) || 'General', POSITION_STYLE],
        root.versionId !== file.versionId && [
          `On version ${versionNumber}`,
          TEXT_STYLES.detail,
        ],
      ],
    },
    {
      indent: POSITION_COLUMN_WIDTH + 8,
      paragraphs: [root, ...replies].flatMap(note => [
        note !== root && PARAGRAPH_GAP,
        ...describeNote(note, [
          formatTime(note.createdAt),
          note.annotationKey ? 'With a drawing' : '',
        ]),
      ]),
    },
  ];
}

export async function writeFileSection(
  writer: PdfWriter,
  loadFigure: FigureLoader,
  request: StoredRequest,
  file: RecordedFile,
): Promise<void> {
  const { timeZone } = request;
  writer.ensureSpace(MIN_SECTION_HEIGHT);
  writer.drawDivider(18, { isStrong: true });
  await writer.writeRow(
    [describeFile(request, file)],
    await loadFigure({
      key: file.thumbKey ?? undefined,
      maxSize: PICTURE_SIZE,
      placeholder: file.kind === 'audio' ? 'Sound' : 'No picture',
    }),
  );
  const tables = {
    Decisions: file.history.map(entry => describeDecision(entry, timeZone)),
    'Notes still open': file.openThreads.map(thread =>
      describeThread(thread, file, timeZone),
    ),
  };
  for (const [label, rows] of Object.entries(tables)) {
    if (rows.length > 0) {
      await writeSectionLabel(writer, label);
    }
    for (const cells of rows) {
      writer.drawDivider(5);
      await writer.writeRow(cells);
    }
  }
}
