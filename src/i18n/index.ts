import { createInstance } from 'i18next';
import { account } from './en/account';
import { annotations } from './en/annotations';
import { approvals } from './en/approvals';
import { auth } from './en/auth';
import { browser } from './en/browser';
import { captions } from './en/captions';
import { changes } from './en/changes';
import { comments } from './en/comments';
import { common } from './en/common';
import { compare } from './en/compare';
import { connection } from './en/connection';
import { fields } from './en/fields';
import { folders } from './en/folders';
import { guides } from './en/guides';
import { members } from './en/members';
import { notifications } from './en/notifications';
import { playback } from './en/playback';
import { player } from './en/player';
import { projects } from './en/projects';
import { scripting } from './en/scripting';
import { search } from './en/search';
import { shareViewer } from './en/shareViewer';
import { shares } from './en/shares';
import { transfers } from './en/transfers';
import { versions } from './en/versions';

const en = {
  account,
  annotations,
  approvals,
  auth,
  browser,
  captions,
  changes,
  comments,
  common,
  compare,
  connection,
  fields,
  folders,
  guides,
  members,
  notifications,
  playback,
  player,
  projects,
  scripting,
  search,
  shareViewer,
  shares,
  transfers,
  versions,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** One namespace per feature: `useTranslation('browser')`. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // Values are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});
