import { useState, type ReactNode } from 'react';

import { getResourceTarget } from '../../domain/resource';
import { useServices } from '../../hooks/useServices';
import type { Links } from '../../services/links';
import { ContactFallbackSheet } from './ContactFallbackSheet';
import type { Contact } from './resourceText';

/** Validates `value` again, because a stored row may have come from a backup file. */
async function openLink(links: Links, { type, value, smsKeyword }: Contact): Promise<void> {
  const target = getResourceTarget(type, value);
  if (target === null) throw new Error(`The value is not valid for resource type "${type}"`);
  if (type === 'phone') return links.dialNumber(target);
  if (type === 'text') return links.composeTextMessage(target, smsKeyword ?? null);
  return links.openWebPage(target);
}

interface ContactOpener {
  openContact(): void;
  /** The caller renders it. It is null until `openContact` fails. */
  fallbackSheet: ReactNode;
}

export function useOpenContact(contact: Contact): ContactOpener {
  const { links } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  return {
    openContact() {
      openLink(links, contact).catch(() => setHasFailed(true));
    },
    fallbackSheet: hasFailed ? (
      <ContactFallbackSheet contact={contact} onClose={() => setHasFailed(false)} />
    ) : null,
  };
}
