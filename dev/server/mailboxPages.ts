import { Hono } from 'hono';
import { html, raw } from 'hono/html';
import type { Mail } from '../../server/src/platform/mail';
import type { Mailbox } from '../mailbox';

type Markup = ReturnType<typeof html>;

const STYLES = `
  body { display: flex; flex-wrap: wrap; margin: 0; font: 14px/1.4 system-ui, sans-serif; color: #12151a; background: #f6f7f9; }
  nav { flex: 1 1 280px; max-height: 100vh; overflow: auto; background: #fff; box-shadow: 1px 1px #d9dde3; }
  h1 { margin: 0; padding: 14px 16px; font-size: 15px; }
  h1 a { float: right; color: #0b63ce; font-size: 14px; }
  nav > a, nav > p { display: block; margin: 0; padding: 10px 16px; border-top: 1px solid #d9dde3; color: #5a636e; }
  a { text-decoration: none; }
  a[aria-current='true'] { background: #e2eefc; }
  b { display: block; color: #12151a; }
  iframe { flex: 5 1 400px; height: 100vh; border: 0; }
  @media (max-width: 680px) { nav { max-height: 35vh; } }`;

function renderLink(mail: Mail, index: number, isSelected: boolean): Markup {
  return html`<a href="?mail=${index}" aria-current="${String(isSelected)}">
    <b>${mail.subject}</b> ${mail.to}
  </a>`;
}

function renderBody(mail: Mail): Markup {
  return html`<iframe
    title="${mail.subject}"
    sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
    srcdoc="${`${mail.html}<base target="_blank">`}"
  ></iframe>`;
}

function renderPage(mails: Mail[], selectedIndex: number): Markup {
  const selectedMail = mails[selectedIndex];
  const links = mails
    .map((mail, index) => renderLink(mail, index, index === selectedIndex))
    .reverse();
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Mailbox · Circletake</title>
      <link rel="icon" href="/app/icon.svg" />
      ${raw(`<style>${STYLES}</style>`)}
      <nav>
        <h1>Mailbox <a href="/dev/mailbox">Refresh</a></h1>
        ${mails.length > 0 ? links : html`<p>No mail has been sent yet.</p>`}
      </nav>
      ${selectedMail && renderBody(selectedMail)}
    </html>`;
}

/** Shows what the server has mailed since it started, newest first. */
export function createMailboxPages({ mails }: Mailbox): Hono {
  return new Hono()
    .get('/', context =>
      context.html(
        renderPage(
          mails,
          Number(context.req.query('mail') ?? mails.length - 1),
        ),
      ),
    )
    .get('/mails.json', context => context.json(mails.toReversed()));
}
