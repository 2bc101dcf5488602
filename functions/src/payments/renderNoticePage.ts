import { paymentPages as englishPages } from '@/locales/en/paymentPages';
import { paymentPages as malayPages } from '@/locales/ms/paymentPages';

export type NoticeKind = keyof typeof englishPages;

const STYLES = `
:root { color-scheme: light dark; --page: #F6F6F8; --card: #FFFFFF; --text: #1C1C1E; --muted: #5F6470; --line: #E5E7EB; }
@media (prefers-color-scheme: dark) { :root { --page: #111113; --card: #1E1E21; --text: #F4F4F5; --muted: #A5A8B0; --line: #34343A; } }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; text-align: center; }
header { padding: 56px 16px 88px; border-radius: 0 0 24px 24px; background: #D24400; color: #FFFFFF; font-size: 2rem; font-weight: 800; letter-spacing: -1px; }
main { box-sizing: border-box; width: min(400px, 100% - 32px); margin: -48px auto 24px; padding: 24px; border-radius: 16px; background: var(--card); }
h1, h2 { margin: 0 0 4px; font-size: 1.25rem; line-height: 1.3; }
p { margin: 0; color: var(--muted); }
section + section { margin-top: 20px; padding-top: 20px; border-top: 1px solid var(--line); }
a { display: block; margin-top: 24px; padding: 15px 12px; border-radius: 16px; background: #D24400; color: #FFFFFF; font-weight: 700; text-decoration: none; }
a:active { opacity: 0.85; }`;

// A browser refuses to open an app from a frame without a tap.
const FOLLOW_LINK_SCRIPT = `<script>if (window === top) location.href = document.links[0].href;</script>`;

/** A page in English and Malay with one button. `actionUrl` must be percent-encoded. */
export function renderNoticePage(kind: NoticeKind, actionUrl: string): string {
  const english = englishPages[kind];
  const malay = malayPages[kind];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${english.title}</title>
<style>${STYLES}</style>
</head>
<body>
<header>petik</header>
<main>
<section><h1>${english.title}</h1><p>${english.body}</p></section>
<section lang="ms"><h2>${malay.title}</h2><p>${malay.body}</p></section>
<a href="${actionUrl.replaceAll('&', '&amp;')}">${english.action} · <span lang="ms">${malay.action}</span></a>
</main>
${kind === 'returned' ? FOLLOW_LINK_SCRIPT : ''}
</body>
</html>`;
}
