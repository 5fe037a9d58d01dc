import { isWebAddress } from './WebPage.types';

export const CAN_EMBED_PAGES: boolean = false;

export async function openPage(url: string): Promise<boolean> {
  if (!isWebAddress(url)) return false;
  // The `noopener` feature would return null for an opened tab and a blocked one alike.
  const tab = window.open(url, '_blank');
  if (tab) tab.opener = null;
  return tab !== null;
}

export default function WebPage(): null {
  return null;
}
