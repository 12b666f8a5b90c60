import { APP_LINK, ENTER_CODE_LINK } from '@/domain/sign-in/deep-links';
import { CODE_ALPHABET, CODE_GROUP_LENGTH, CODE_LENGTH } from '@/domain/sign-in/sign-in-code';
import { escapeHtml } from '@/domain/text/escape-html';

import { listStoreLinks } from '../mail/store-links';
import { renderWebPage } from '../mail/web-page';

export const LANDING_PAGE_SCRIPT = `
const code = location.hash.slice(1);
const link = document.querySelector('a');
if (/^[${CODE_ALPHABET}]{${CODE_LENGTH}}$/.test(code)) {
  link.href = '${ENTER_CODE_LINK}?code=' + code;
  document.getElementById('code').textContent = code.slice(0, ${CODE_GROUP_LENGTH}) + '-' + code.slice(${CODE_GROUP_LENGTH});
  document.getElementById('code-section').hidden = false;
  document.getElementById('help-section').hidden = true;
}
if (/^#[/][a-z][a-zA-Z0-9/_-]*$/.test(location.hash)) link.href = '${APP_LINK}' + location.hash.slice(2);
if (/Android|iPhone|iPad/.test(navigator.userAgent)) location.href = link.href;
`;

function renderStoreLinks(): string {
  return listStoreLinks()
    .map(({ label, url }) => `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`)
    .join('');
}

/** The same for every request: the code or the route is in the URL's fragment, which only the page's script reads. */
export function renderLandingPage(): string {
  const body = `<h1>You’re nearly there</h1>
<p>Carry on in the Peerlight app on your phone.</p>
<a href="${APP_LINK}">Open Peerlight</a>
<section id="code-section" hidden>
<p>On another device? Type this code on the phone you’re signing in on.</p>
<p id="code"></p>
</section>
<section id="help-section">
<p>No app yet? Install Peerlight on your phone, then sign in with your work e&#8209;mail.</p>
<nav>${renderStoreLinks()}</nav>
</section>`;
  return renderWebPage({ title: 'Open Peerlight', body, script: LANDING_PAGE_SCRIPT });
}
