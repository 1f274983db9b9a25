import { marked } from 'marked';
import type { Page } from '../../http/send-page';

export const HOME_PAGE: Page = {
  title: 'Photos that anyone can check',
  subtitle: 'Signed on the phone at the shutter, sealed by this server, checked in your own browser.',
  content: (
    <section class="stack">
      <p>If someone sent you a link, open that link. You need no account and no app.</p>
      <div class="actions">
        <a class="button primary" href="/verify">
          Check a downloaded pack
        </a>
        <a class="button" href="/account">
          Manage your account
        </a>
      </div>
    </section>
  ),
};

/** `markdown` is the project's own `docs/protocol.md`, whose first line is its title. */
export function createProtocolPage(markdown: string): Page {
  const [heading = '', ...bodyLines] = markdown.split('\n');
  // Blocks that scroll sideways must be reachable by keyboard.
  const html = marked(bodyLines.join('\n'), { async: false }).replace(/<(pre|table)>/g, '<$1 tabindex="0">');
  return {
    title: heading.replace(/^# /, ''),
    content: (
      <>
        <div class="actions">
          <a class="button primary" href="/verify.mjs" download>
            Offline verifier (verify.mjs)
          </a>
          <a class="button" href="/keys" download="keys.json">
            Trust document (keys.json)
          </a>
        </div>
        <article class="prose" dangerouslySetInnerHTML={{ __html: html }} />
      </>
    ),
  };
}
