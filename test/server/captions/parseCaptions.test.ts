import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { MAX_CUE_LENGTH, MAX_CUES } from '../../../domain/limits';
import { parseCaptionName } from '../../../server/src/features/captions/captionNames';
import { parseCaptions } from '../../../server/src/media/captions/parseCaptions';
import { formatSrt } from '../../support/captions';

const CUES = [
  { startMs: 1000, endMs: 2500, text: 'Grüße\nvom Grat' },
  { startMs: 2000, endMs: 4000, text: '1984' },
  { startMs: 5000, endMs: 6000, text: 'NOTE THE LIGHT' },
];
const SRT = formatSrt(CUES.map(Object.values));
const WEBVTT = `WEBVTT - Spot
Language: de

STYLE
::cue { color: yellow }

opening
00:01.000 --> 00:02.5 align:start line:90%
<v Anna>Grüße</v>
vom <00:00:02.000><c.loud>Grat</c>

NOTE
Check the year.

00:02.000 --> 00:04.000
1984

cue 3
00:00:05.000 --> 00:00:06.000
NOTE THE LIGHT`;

const parse = (content: string | Buffer) => parseCaptions(Buffer.from(content));
const parseMarkup = async (markup: string) =>
  (await parse(formatSrt([[0, 1000, markup]])))[0];
const encodeUtf16 = () => Buffer.from(`\ufeff${SRT}`, 'utf16le');

test.each(
  Object.entries({
    'plain SRT': SRT,
    'WebVTT with names, notes and styles': WEBVTT,
    'a byte-order mark': `\ufeff${SRT}`,
    'UTF-16LE': encodeUtf16(),
    'UTF-16BE': encodeUtf16().swap16(),
    'UTF-16LE with no byte-order mark': encodeUtf16().subarray(2),
    'UTF-16BE with no byte-order mark': encodeUtf16().swap16().subarray(2),
    CRLF: SRT.replaceAll('\n', '\r\n'),
    CR: SRT.replaceAll('\n', '\r'),
    'a blank line after every line': `\n\n${SRT.replaceAll('\n', '\n\n')}`,
    'no blank lines': SRT.replaceAll('\n\n', '\n'),
    'trailing spaces': SRT.replaceAll('\n', ' \t\n'),
    'no cue numbers': SRT.replace(/^\d\n/gm, ''),
    'a point before the milliseconds': SRT.replaceAll(',', '.'),
    'no spaces around the arrow': SRT.replaceAll(' --> ', '-->'),
    'decomposed accents': SRT.normalize('NFD'),
    'cues out of order': formatSrt(CUES.map(Object.values).reverse()),
    'a cue with no text': `${SRT}\n4\n00:00:07,000 --> 00:00:08,000\n`,
    'a cue with no duration': `${SRT}\n4\n00:00:07,000 --> 00:00:07,000\nUnseen`,
  }),
)('%s gives the same cues', async (_name, content) => {
  expect(await parse(content)).toEqual(CUES);
});

test.each([
  ['<font color="#ff0">Yellow</font>', 'Yellow'],
  ['Tom &amp; Jerry&#39;s R&D', "Tom & Jerry's R&D"],
  ['&lt;i&gt;', '<i>'],
  ['One<br>two', 'One\ntwo'],
  ['I <3 you, and 1 < 2 > 0', 'I <3 you, and 1 < 2 > 0'],
  ['<img src=x onerror=alert(1)>', '<img src=x onerror=alert(1)>'],
  ['Left --> right', 'Left --> right'],
])('the markup %s has the text %s', async (markup, text) => {
  expect(await parseMarkup(markup)).toEqual({ startMs: 0, endMs: 1000, text });
});

test.each(['<I>Far <b>off</b></I>!', '{\\i1}Far {\\b1}off{\\b0\\i0}!'])(
  '%s keeps its styles',
  async markup => {
    expect((await parseMarkup(markup)).spans).toEqual([
      { text: 'Far ', styles: ['italic'] },
      { text: 'off', styles: ['italic', 'bold'] },
      { text: '!', styles: [] },
    ]);
  },
);

test.each([
  formatSrt([[0, 1000, '{\\an8}Above']]),
  'WEBVTT\n\n00:00.000 --> 00:01.000 line:0\nAbove',
  'WEBVTT\n\n00:00.000 --> 00:01.000 line:10%\nAbove',
])('%j is placed at the top', async content => {
  expect(await parse(content)).toMatchObject([
    { text: 'Above', isAtTop: true },
  ]);
});

test.each([
  [
    'a letter in a time',
    SRT.replace('04,000', 'O4,000'),
    /^Line 7 should have times .* but has “00:00:02,000 --> 00:00:O4,000”/,
  ],
  ['a short arrow', SRT.replace('-->', '->'), /^Line 2 should have times/],
  [
    'a missing timing line',
    SRT.replace(/00:00:05.*\n/, ''),
    /^Line 11 should have times/,
  ],
  [
    'an end before the start',
    SRT.replace('04,000', '01,000'),
    /line 7 ends before it starts/,
  ],
  [
    'a legacy encoding',
    Buffer.from(SRT, 'latin1'),
    /^Line 3 .* Save As .* UTF-8/,
  ],
  ['no timing line', 'Just a script', /has no captions/],
  [
    'a cue past the length limit',
    formatSrt([[0, 1, 'a'.repeat(MAX_CUE_LENGTH + 1)]]),
    /line 2 has more than 2,000/,
  ],
  [
    'too many cues',
    formatSrt(range(MAX_CUES + 1).map(() => [0, 1, 'a'])),
    /up to 20,000 captions/,
  ],
])(
  'a file with %s is refused with the cause',
  async (_name, content, message) => {
    await expect(parse(content)).rejects.toThrow(message);
  },
);

test.each([
  ['Spot.SRT', 'spot', null],
  ['Spot.de.vtt', 'spot', 'German'],
  ['Spot.ger.srt', 'spot', 'German'],
  ['Spot.pt_BR.srt', 'spot', 'Brazilian Portuguese'],
  ['Spot.en.sdh.srt', 'spot', 'English (SDH)'],
  ['Spot.mov.srt', 'spot.mov', null],
  ['Spot.v2.srt', 'spot.v2', null],
  ['Spot.alt.srt', 'spot.alt', null],
  ['It.srt', 'it', null],
])(
  '%s names the video %s and the language %s',
  (fileName, videoKey, language) => {
    const parsed = parseCaptionName(fileName);
    expect([parsed.videoKeys.at(-1), parsed.language]).toEqual([
      videoKey,
      language,
    ]);
  },
);
