import type { Message } from '@chamberline/contract/mailbox';
import type { OfficeThread } from '@chamberline/contract/office/mailbox';
import type { OfficeNotice } from '@chamberline/contract/office/notices';
import { html, type Html } from '@chamberline/server/accounts/sign-in/html';
import { ASSETS_ROUTE } from '@chamberline/server/accounts/sign-in/paths';
import type { Mail } from '@chamberline/server/mail/mailer';

type DeskThread = OfficeThread & { messages: Message[] };

export interface DeskContent {
  mails: Mail[];
  threads: DeskThread[];
  notices: OfficeNotice[];
}

const DESK_STYLES = html`<style>
  body {
    max-width: 1240px;
  }
  header {
    justify-content: space-between;
  }
  main {
    grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
    gap: 24px;
    align-items: start;
  }
  h2 {
    font-size: 1.0625rem;
    font-weight: 600;
  }
  h3 {
    font-size: 0.9375rem;
    font-weight: 600;
  }
  section {
    display: grid;
    gap: 12px;
  }
  article {
    display: grid;
    gap: 8px;
    padding: 16px;
    border: 1px solid light-dark(#e8e5e1, #35312c);
    border-radius: 20px;
  }
  small {
    color: var(--muted);
  }
  pre {
    padding: 8px 12px;
    border-radius: 12px;
    background: var(--surface);
    font: inherit;
    font-size: 0.9375rem;
    white-space: pre-wrap;
  }
  pre.chamber,
  pre.portal {
    margin-left: 20%;
    background: var(--tint);
  }
  pre.member {
    margin-right: 20%;
  }
</style>`;

function renderMail({ to, subject, text }: Mail): Html {
  return html`<article>
    <h3>${subject}</h3>
    <small>To ${to}</small>
    <pre>${text.trim()}</pre>
  </article>`;
}

function renderMessage({ sender, body, attachments }: Message): Html {
  const attachmentNames = attachments.map(({ name }) => html`<small>Attached: ${name}</small>`);
  return html`<pre class="${sender}">${body}</pre>
    ${attachmentNames}`;
}

function renderThread({ id, subject, displayName, topic, state, messages }: DeskThread): Html {
  const answerForm = html`<form method="post" action="/dev/threads/${id}/messages">
    <label for="answer-${id}">Answer</label>
    <input id="answer-${id}" name="body" required autocomplete="off" />
    <button class="primary">Send answer</button>
  </form>`;
  return html`<article>
    <h3>${subject}</h3>
    <small>${displayName} · ${topic} · ${state}</small>
    ${messages.map(renderMessage)} ${state === 'open' ? answerForm : ''}
  </article>`;
}

function renderNotice(notice: OfficeNotice): Html {
  return html`<article>
    <h3>${notice.firmName}: ${notice.kind} from ${notice.effectiveDate}</h3>
    <small>${notice.memberName} · ${notice.reference}</small>
    ${notice.reason ? html`<pre>${notice.reason}</pre>` : ''}
    <form method="post" action="/dev/notices/${notice.id}/decision">
      <label for="note-${notice.id}">Note (optional)</label>
      <input id="note-${notice.id}" name="note" autocomplete="off" />
      <button class="primary" name="status" value="accepted">Accept</button>
      <button class="secondary" name="status" value="rejected">Reject</button>
    </form>
  </article>`;
}

function renderSection(title: string, cards: Html[], emptyText: string): Html {
  return html`<section>
    <h2>${title}</h2>
    ${cards.length > 0 ? cards : html`<p>${emptyText}</p>`}
  </section>`;
}

export function renderDeskPage({ mails, threads, notices }: DeskContent, error = ''): string {
  const sections = [
    renderSection('Sent mail', mails.map(renderMail), 'Sign in from the app to get a code.'),
    renderSection('Threads', threads.map(renderThread), 'Write a message in the Mailbox tab.'),
    renderSection('Submitted notices', notices.map(renderNotice), 'File one in the Services tab.'),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Staff desk · Chamberline</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${ASSETS_ROUTE}/sign-in.css" />
        ${DESK_STYLES}
      </head>
      <body>
        <header>
          <h1>Staff desk</h1>
          <a class="button secondary" href="/dev">Refresh</a>
        </header>
        <p class="error" role="alert">${error}</p>
        <main>${sections}</main>
      </body>
    </html>`.markup;
}
