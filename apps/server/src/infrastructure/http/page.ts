import { hash } from 'node:crypto';
import type { Endpoint } from '@wardroom/contracts/common';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { limitBodySize } from './middleware';
import { createRawRoute, type Route, type RouteRequest } from './route';

export type Markup = ReturnType<typeof html>;

export interface Page {
  heading: string;
  content: Markup;
  status?: ContentfulStatusCode;
}

const STYLE_SHEET = `
:root { color-scheme: light dark; --background: #F3F6F8; --surface: #FFFFFF; --border: #DCE4EA;
  --text: #101820; --muted: #55646F; --accent: #0369A1; --on-accent: #FFFFFF; --danger: #BE1C1C; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0E1318; --surface: #151C22; --border: #26313A;
    --text: #F4F8FB; --muted: #9AA8B3; --accent: #7DD3FC; --on-accent: #06202E; --danger: #F98080; }
}
* { box-sizing: border-box; margin: 0; }
body { display: grid; place-items: center; min-height: 100vh; padding: 16px; color: var(--text);
  background: var(--background); font: 1rem/1.5 Inter, system-ui, sans-serif; }
main { display: grid; gap: 16px; justify-items: center; width: 100%; max-width: 400px;
  padding: 32px 24px; border: 1px solid var(--border); border-radius: 24px;
  background: var(--surface); text-align: center; overflow-wrap: anywhere; }
h1 { font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.02em; }
p, small { color: var(--muted); }
a, button { width: 100%; margin-top: 8px; padding: 13px; border: 0; border-radius: 14px;
  color: var(--on-accent); background: var(--accent); font: inherit; font-weight: 600;
  text-decoration: none; cursor: pointer; }
a:active, button:active { opacity: 0.65; }
.danger { background: var(--danger); }
.secondary { margin: -8px 0 -16px; color: var(--accent); background: none; }
strong { color: var(--text); }
form { display: grid; gap: 6px; width: 100%; text-align: left; }
label { color: var(--muted); font-size: 0.8125rem; font-weight: 600; }
input { min-width: 0; scroll-margin-bottom: 8rem;
  padding: 12px 14px; border: 1px solid var(--border); border-radius: 12px;
  color: inherit; background: var(--background); font: inherit; }
input:focus { outline: 2px solid var(--accent); }
[role=alert] { color: var(--danger); font-size: 0.8125rem; }
`;

/** Allows only the one style sheet, and forms that post to this server. */
const PAGE_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLE_SHEET, 'base64')}'`,
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const LOGO = html`<svg width="64" height="64" viewBox="0 0 64 64" role="img" aria-label="Wardroom">
  <rect width="64" height="64" rx="17" fill="#0B5578" />
  <path d="M32 11 50 17.5V31C50 42 42.5 50 32 54 21.5 50 14 42 14 31V17.5Z" fill="#7DD3FC" />
  <path
    d="M22.5 25 27 39 32 28.5 37 39 41.5 25"
    fill="none"
    stroke="#06202E"
    stroke-width="3.6"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;

function renderDocument({ heading, content }: Page): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${heading} · Wardroom</title>
        ${raw(`<style>${STYLE_SHEET}</style>`)}
      </head>
      <body>
        <main>
          ${LOGO}
          <h1>${heading}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

/** For a web page. `form` holds the fields of the HTML form that was posted, if any. */
export function createPageRoute<E extends Endpoint>(
  endpoint: E,
  handler: (request: RouteRequest<E> & { form: URLSearchParams }) => Page | Promise<Page>,
): Route {
  return createRawRoute(endpoint, async request => {
    const { http } = request;
    const errorResponse = await limitBodySize(http, () => Promise.resolve());
    if (errorResponse) return errorResponse;
    const page = await handler({ ...request, form: new URLSearchParams(await http.req.text()) });
    http.header('Content-Security-Policy', PAGE_SECURITY_POLICY);
    return http.html(renderDocument(page), page.status);
  });
}
