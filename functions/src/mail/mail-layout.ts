import type { MailLink, MailMessage } from '@/domain/mail/mail-message';
import { escapeHtml } from '@/domain/text/escape-html';

type MailContent = Omit<MailMessage, 'subject' | 'calendar' | 'headers'>;

const FONT_FAMILY = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

// Inline styles hold the light theme, because some mail clients drop style elements.
const DARK_THEME_CSS = `@media (prefers-color-scheme: dark) {
  .canvas { background: #000000 !important; }
  .card { background: #1c1c1e !important; }
  .primary { color: #ffffff !important; }
  .secondary { color: #acacb2 !important; }
  .item { background: #2c2c2e !important; }
  .link { color: #ff8a5c !important; }
  .code { background: #3a1a0d !important; color: #ff8a5c !important; }
}`;

function renderParagraph(text: string): string {
  return `<p class="primary" style="margin:0 0 16px;font-size:16px;line-height:24px;color:#11181c">${escapeHtml(text)}</p>`;
}

function renderAction({ label, url }: MailLink): string {
  return `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:24px 0 0"><tr>
<td align="center" bgcolor="#c8480f" style="border-radius:14px">
<a href="${escapeHtml(url)}" style="display:block;padding:15px 20px;font-size:17px;line-height:22px;font-weight:600;color:#ffffff;text-decoration:none">${escapeHtml(label)}</a>
</td></tr></table>`;
}

function renderCode({ caption, value }: NonNullable<MailContent['code']>): string {
  return `<p class="secondary" style="margin:24px 0 8px;font-size:14px;line-height:20px;color:#5f5f66;text-align:center">${escapeHtml(caption)}</p>
<p class="code" style="margin:0;padding:16px 8px;border-radius:14px;background:#fce9df;color:#b8400e;font:700 28px/36px Menlo,Consolas,monospace;letter-spacing:3px;text-align:center;white-space:nowrap">${escapeHtml(value)}</p>`;
}

function renderLink({ label, url }: MailLink): string {
  return `<a class="link" href="${escapeHtml(url)}" style="color:#b8400e;font-weight:600">${escapeHtml(label)}</a>`;
}

function renderItem({ label, detail, url }: NonNullable<MailContent['items']>[number]): string {
  return `<a class="item" href="${escapeHtml(url)}" style="display:block;margin:8px 0 0;padding:14px 16px;border-radius:14px;background:#f2f2f7;text-decoration:none">
<span class="primary" style="font-size:16px;line-height:22px;font-weight:600;color:#11181c">${escapeHtml(label)}</span><br>
<span class="secondary" style="font-size:14px;line-height:20px;color:#5f5f66">${escapeHtml(detail)}</span></a>`;
}

function renderLinkGroup({ caption, links }: NonNullable<MailContent['linkGroup']>): string {
  return `<p class="secondary" style="margin:20px 0 0;font-size:14px;line-height:24px;color:#5f5f66;text-align:center">${escapeHtml(caption)}<br>${links.map(renderLink).join(' &nbsp;·&nbsp; ')}</p>`;
}

export function renderMailHtml(content: MailContent): string {
  const { heading, paragraphs, items = [], action, code, linkGroup, footnote, footerLink } = content;
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(heading)}</title>
<style>${DARK_THEME_CSS}</style>
</head>
<body class="canvas" style="margin:0;background:#f2f2f7">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:${FONT_FAMILY};word-break:break-word">
<tr><td class="primary" style="padding:0 8px 16px;font-size:22px;line-height:28px;font-weight:700;letter-spacing:-0.4px;color:#11181c">Peer<span style="color:#e25b21">light</span></td></tr>
<tr><td class="card" style="padding:28px 24px;border-radius:20px;background:#ffffff">
<h1 class="primary" style="margin:0 0 12px;font-size:26px;line-height:32px;letter-spacing:-0.4px;color:#11181c">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
${items.map(renderItem).join('\n')}
${action ? renderAction(action) : ''}
${code ? renderCode(code) : ''}
${linkGroup?.links.length ? renderLinkGroup(linkGroup) : ''}
</td></tr>
<tr><td class="secondary" style="padding:16px 8px 0;font-size:13px;line-height:19px;color:#5f5f66">${escapeHtml(footnote)}${footerLink ? ` ${renderLink(footerLink)}` : ''}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

function formatLink({ label, url }: MailLink): string {
  return `${label}:\n${url}`;
}

export function renderMailText(content: MailContent): string {
  const { heading, paragraphs, items = [], action, code, linkGroup, footnote, footerLink } = content;
  return [
    heading,
    ...paragraphs,
    ...items.map(({ label, detail, url }) => `${label}\n${detail}\n${url}`),
    ...(action ? [formatLink(action)] : []),
    ...(code ? [`${code.caption}:\n${code.value}`] : []),
    ...(linkGroup?.links.length ? [linkGroup.caption, ...linkGroup.links.map(formatLink)] : []),
    footnote,
    ...(footerLink ? [formatLink(footerLink)] : []),
  ].join('\n\n');
}
