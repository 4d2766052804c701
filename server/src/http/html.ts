import type { Locale } from '@traction/core/locale';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';
import { setPageSecurityHeaders } from './securityHeaders';

/** Markup that is safe to embed. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | Html[];

interface WebPage {
  locale: Locale;
  title: string;
  body: Html;
}

const STYLES = `
  :root { color-scheme: dark }
  body { max-width: 40rem; margin: 0 auto; padding: 2.5rem 1.25rem; background: #151718; color: #fff; font: 1rem/1.6 system-ui, sans-serif }
  header { color: #8dc28a; font-size: .75rem; font-weight: 700; letter-spacing: .15em; text-transform: uppercase }
  h1 { margin: .2rem 0 1rem; line-height: 1.2 }
  h2 { margin: 2rem 0 .4rem; font-size: 1.15rem }
  p { color: #c9cdd2 }
  a { color: #8dc28a }
  input, button, .button { display: block; box-sizing: border-box; width: 100%; margin: .5rem 0 .75rem; padding: .8rem 1rem; border: 1px solid #ffffff22; border-radius: 14px; background: #24272c; color: #fff; font: inherit }
  button, .button { background: #8dc28a; color: #1a1a1a; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
`;

function renderValue(value: HtmlValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}

export function sendPage(reply: FastifyReply, { locale, title, body }: WebPage): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta property="og:title" content="${title}" />
        <title>${title} · Traction</title>
        ${{ markup: `<style>${STYLES}</style>` }}
      </head>
      <body>
        <header>Traction</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  setPageSecurityHeaders(reply);
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
