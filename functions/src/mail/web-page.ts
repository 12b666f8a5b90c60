import { createHash } from 'node:crypto';

const STYLE = `
:root { color-scheme: light dark; --canvas: #f2f2f7; --card: #fff; --text: #11181c; --secondary: #5f5f66; --tint: #fce9df; --brand: #b8400e; }
@media (prefers-color-scheme: dark) {
  :root { --canvas: #000; --card: #1c1c1e; --text: #fff; --secondary: #acacb2; --tint: #3a1a0d; --brand: #ff8a5c; }
}
body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: var(--canvas); color: var(--text); font: 16px/1.45 system-ui, sans-serif; }
main { box-sizing: border-box; width: min(100vw - 32px, 420px); margin: 16px 0; padding: 36px 24px 28px; border-radius: 26px; background: var(--card); text-align: center; }
h1 { margin: 16px 0 8px; font-size: 26px; line-height: 1.2; letter-spacing: -0.4px; }
p { margin: 0; color: var(--secondary); }
a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 24px; padding: 14px 20px; border: 0; border-radius: 14px; background: #c8480f; color: #fff; font: inherit; font-size: 17px; font-weight: 600; text-decoration: none; cursor: pointer; }
a:active, button:active { opacity: 0.8; }
nav { display: flex; gap: 12px; }
nav a { flex: 1; margin-top: 12px; padding: 12px 8px; background: var(--tint); color: var(--brand); font-size: 15px; }
section { margin-top: 28px; font-size: 15px; }
#code { margin-top: 12px; padding: 16px 8px; border-radius: 14px; background: var(--tint); color: var(--brand); font: 700 28px/1.3 ui-monospace, Menlo, Consolas, monospace; letter-spacing: 3px; user-select: all; -webkit-user-select: all; }
`;

/** A page that an e-mail links to. Every field is trusted source text, and is not escaped. */
interface WebPage {
  title: string;
  body: string;
  script?: string;
}

function formatSourceHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

/** The policy admits the page's own style and `script`, and nothing else. */
export function getWebPageHeaders(script = ''): Record<string, string> {
  const policy = [
    "default-src 'none'",
    `style-src ${formatSourceHash(STYLE)}`,
    `script-src ${formatSourceHash(script)}`,
    "frame-ancestors 'none'",
  ];
  return { 'Content-Security-Policy': policy.join('; '), 'X-Content-Type-Options': 'nosniff' };
}

export function renderWebPage({ title, body, script = '' }: WebPage): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body>
<main>
<svg width="72" height="72" viewBox="0 0 100 100" role="img" aria-label="Peerlight">
<rect width="100" height="100" rx="24" fill="#e25b21"/>
<circle cx="50" cy="46" r="11.5" fill="#fff"/>
<path d="M29 77c0-9 9-14.5 21-14.5S71 68 71 77a3 3 0 0 1-3 3H32a3 3 0 0 1-3-3z" fill="#fff"/>
<path d="M50 27v-7M36.6 32.6l-5-5M63.4 32.6l5-5M31 46h-7M69 46h7" stroke="#fff" stroke-width="5" stroke-linecap="round"/>
</svg>
${body}
</main>
<script>${script}</script>
</body>
</html>`;
}
