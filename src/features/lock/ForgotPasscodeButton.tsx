import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { IconBadge } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';

export function ForgotPasscodeButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Forgot it?" variant="plain" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="A passcode can’t be recovered"
          message="Only this phone knows it. You can keep trying: nothing is erased. Reinstalling Clearing removes the passcode along with your journal, and a backup file brings the journal back."
          artwork={<IconBadge name="key-outline" size={56} />}
          onClose={() => setIsOpen(false)}
        >
          <Button label="Close" variant="secondary" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
