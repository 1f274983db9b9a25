import './configure-zod';
import { options, render } from 'preact';
import { isConnectionMetered } from './checking/browser-capabilities';
import { startVerification } from './checking/verification';
import { LinkPage } from './pages/link-page';
import { VerifyPage } from './pages/verify-page';
import { loadLink } from './sources/load-link';

// Preact renders in a microtask by default, which would come before the first requests to the workers.
options.debounceRendering = (renderUpdates) => setTimeout(renderUpdates);

const root = document.querySelector<HTMLElement>('#root');
if (!root) throw new Error('the document has no #root element');

const { linkPath } = root.dataset;
root.replaceChildren();
if (linkPath) {
  const verification = startVerification({
    loadSource: () => loadLink(linkPath),
    needsConsent: isConnectionMetered(),
  });
  render(<LinkPage linkPath={linkPath} verification={verification} />, root);
} else {
  render(<VerifyPage />, root);
}
