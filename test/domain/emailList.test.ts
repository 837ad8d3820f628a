import { expect, test } from 'vitest';
import { emailListSchema } from '../../domain/emailList';

test.each([
  ['commas', 'mika@example.com,jo@example.com,'],
  ['spaces', ' mika@example.com  jo@example.com '],
  ['a spreadsheet column', 'mika@example.com\r\njo@example.com\r\n'],
  [
    'spreadsheet rows with other columns',
    'Mika J. Kim\tmika@example.com\tEditor\r\nJo Ortiz\tjo@example.com\t',
  ],
  ['quoted values', `"mika@example.com",'jo@example.com'`],
  [
    'a name that is the address',
    'mika@example.com <mika@example.com>、jo@example.com',
  ],
  ['display names', 'Mika Kim <mika@example.com>, Jó Ortiz <jo@example.com>'],
  [
    'quoted names with commas',
    '"Kim, Mika" <mika@example.com>, jo@example.com',
  ],
  [
    "Outlook's form",
    'Kim, Mika <mika@example.com>; Ortiz, Jo <jo@example.com>;',
  ],
  ['parentheses', 'Mika (mika@example.com), Jo <jo@example.com>'],
  [
    'brackets',
    'Kim, Mika [mailto:mika@example.com]; J. Ortiz (jo@example.com)',
  ],
  ['names in parentheses', 'mika@example.com (Mika Kim), jo@example.com (Jo)'],
  [
    'a name that repeats the address',
    '"Mika (mika@example.com)" <mika@example.com>, jo@example.com',
  ],
  ['a column with a header', 'Email address\nmika@example.com\njo@example.com'],
  [
    'rows with a title and a header',
    'Clients\n\nName\tE-mail\tSite\nMika\tmika@example.com\tkim.example\nJo\tjo@example.com\t',
  ],
  [
    'a CSV file',
    'Name,Email\r\n"Kim, Mika",mika@example.com\r\nJo,"jo@example.com"\r\n,',
  ],
  [
    'a Japanese header',
    '名前;メールアドレス\nミカ;mika@example.com\nジョー;jo@example.com',
  ],
  [
    'a cell with a line break',
    'Note\tEmail\n"Editor\nBerlin"\tmika@example.com\n\tjo@example.com',
  ],
  ['links', 'mailto:mika@example.com mailto:jo@example.com'],
  [
    'invisible and full-width characters',
    '\u202amika@example.com\u202c，jo＠example.com\u00a0',
  ],
  [
    'repeats in another case',
    'Mika@Example.com, jo@example.com, mika@example.com',
  ],
])('reads addresses from %s', (_name, text) => {
  expect(emailListSchema.parse(text)).toEqual([
    'mika@example.com',
    'jo@example.com',
  ]);
});

test.each([
  ['mika@example.com, jo.example.com', 'jo.example.com'],
  ['jo.example.com, Mika <mika@example.com>', 'jo.example.com'],
  ['Name,Email\nMika,mika@example.com\nJo,', 'Jo'],
  ['jo.gmail.com\nmika@example.com', 'jo.gmail.com'],
  ['Email', 'Email'],
  ['jo@example.comです', 'jo@example.comです'],
  ['Mika Kim mika@example.com', 'Mika'],
  ['jo.example.com\tmika@example.com', 'jo.example.com'],
  ['Mika\tmika@example.com\nJo\t', 'Jo'],
])('names the entry of "%s" that is no address', (text, entry) => {
  expect(emailListSchema.safeParse(text).error.issues[0].message).toBe(
    `"${entry}" isn't an email address.`,
  );
});

test.each([
  'Jo (work: jo@example.com), Mika <mika@example.com>',
  '"jo@example.com" <mika@example.com>',
])('refuses to drop an address from %s', text => {
  expect(emailListSchema.safeParse(text).error.issues[0].message).toContain(
    '"jo@example.com" is inside another entry.',
  );
});
