import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconBadge } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ResourceType } from '../../domain/resource';
import { RESOURCE_ICONS, type Contact } from './resourceText';

// The titles name no cause, because iOS also rejects when the user cancels its call prompt.
const TITLES: Record<ResourceType, string> = {
  phone: 'The call didn’t start',
  text: 'The message didn’t open',
  web: 'The page didn’t open',
};

function formatInstruction({ type, smsKeyword }: Contact): string {
  if (type === 'phone') return 'You can dial this number from any phone.';
  if (type === 'web') return 'You can copy this address into a browser.';
  return smsKeyword
    ? `You can text ${smsKeyword} to this number.`
    : 'You can text this number from any phone.';
}

interface ContactFallbackSheetProps {
  contact: Contact;
  onClose(): void;
}

/** Shows the number or address that the device could not open, as selectable text. */
export function ContactFallbackSheet({ contact, onClose }: ContactFallbackSheetProps): ReactNode {
  return (
    <Sheet
      title={TITLES[contact.type]}
      message={formatInstruction(contact)}
      artwork={<IconBadge name={RESOURCE_ICONS[contact.type]} size={56} />}
      footer={<Button label="Close" variant="plain" onPress={onClose} />}
      onClose={onClose}
    >
      <View className="gap-1 rounded-control bg-surfaceMuted p-4">
        <Text
          selectable
          variant={contact.type === 'web' ? 'bodyStrong' : 'headline'}
          className="text-center"
        >
          {contact.value}
        </Text>
        {contact.note ? (
          <Text variant="small" color="textSecondary" className="text-center">
            {contact.note}
          </Text>
        ) : null}
      </View>
    </Sheet>
  );
}
