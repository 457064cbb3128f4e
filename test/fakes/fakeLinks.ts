import type { Links } from '../../src/services/links';

type OpenedLink =
  | { kind: 'phone'; phoneNumber: string }
  | { kind: 'text'; phoneNumber: string; body: string | null }
  | { kind: 'web'; url: string }
  | { kind: 'settings' };

export interface FakeLinks extends Links {
  state: { isFailing: boolean };
  openedLinks: OpenedLink[];
}

export function createFakeLinks(): FakeLinks {
  const state = { isFailing: false };
  const openedLinks: OpenedLink[] = [];

  async function openLink(link: OpenedLink): Promise<void> {
    if (state.isFailing) throw new Error(`No app can open a link of kind "${link.kind}"`);
    openedLinks.push(link);
  }

  return {
    state,
    openedLinks,
    dialNumber: (phoneNumber) => openLink({ kind: 'phone', phoneNumber }),
    composeTextMessage: (phoneNumber, body) => openLink({ kind: 'text', phoneNumber, body }),
    openWebPage: (url) => openLink({ kind: 'web', url }),
    openSystemSettings: () => openLink({ kind: 'settings' }),
  };
}
