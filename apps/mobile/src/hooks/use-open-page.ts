import { useServices } from '../services-context';
import { useAction } from './use-action';

/** Returns a function that opens `url` in the in-app browser. */
export function useOpenPage(): (url: string) => Promise<void> {
  const { browser } = useServices().ports;
  return useAction("Couldn't open the page", (url: string) => browser.open(url)).run;
}
