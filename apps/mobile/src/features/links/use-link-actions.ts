import { useAction, type Action } from '../../hooks/use-action';
import { useServices } from '../../services-context';
import { useToast } from '../../ui/toast';

export function useLinkActions(
  getUrl: () => Promise<string> | string,
): Record<'shareLink' | 'copyLink' | 'openLink', Action> {
  const { shareSheet, clipboard, browser } = useServices().ports;
  const showToast = useToast();
  return {
    shareLink: useAction("Couldn't share the link", async () => shareSheet.shareText(await getUrl())),
    copyLink: useAction("Couldn't copy the link", async () => {
      await clipboard.setText(await getUrl());
      showToast('Link copied');
    }),
    openLink: useAction("Couldn't open the verify page", async () => browser.open(await getUrl())),
  };
}
