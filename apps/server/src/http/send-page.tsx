import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';

export interface Page {
  title: string;
  subtitle?: string;
  content: ComponentChildren;
}

function Layout({ title, subtitle, content }: Page): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Photo Proof`}</title>
        <link rel="icon" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/assets/site.css" />
      </head>
      <body class="narrow">
        <header class="band">
          <nav aria-label="Site">
            <span class="brand">Photo Proof</span>
          </nav>
          <h1>{title}</h1>
          {subtitle && <p>{subtitle}</p>}
        </header>
        <main class="sheet">{content}</main>
        <footer class="footer">
          <a href="/verify">Check a downloaded pack</a>
          <a href="/protocol">Protocol</a>
          <a href="/privacy">Privacy</a>
        </footer>
      </body>
    </html>
  );
}

/** Sends a server-rendered page. JSX escapes every value, so users' text stays text. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${render(<Layout {...page} />)}`);
}
