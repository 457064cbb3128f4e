import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { ListRow } from '../../components/ListRow';

const INTRODUCTION_CONTENT = {
  skyColor: 'moodTint4',
  artwork: 'download-outline',
  headline: 'Bring your journal back',
  message: 'Choose a backup file that Clearing made, on this phone or another.',
} as const;

const FAILURE_CONTENT = {
  skyColor: 'moodTint3',
  artwork: 'document-outline',
  headline: 'That file didn’t work',
  message: 'Nothing on this phone has changed.',
} as const;

interface RestoreFileStepProps {
  /** The reason why the last picked file was refused. */
  errorMessage: string | null;
  pickButton: ReactNode;
}

export function RestoreFileStep({ errorMessage, pickButton }: RestoreFileStepProps): ReactNode {
  return (
    <IllustratedScreen
      title="Restore"
      {...(errorMessage ? FAILURE_CONTENT : INTRODUCTION_CONTENT)}
      footer={pickButton}
    >
      {errorMessage ? (
        <View accessible role="alert" aria-live="assertive">
          <Banner tone="danger" icon="alert-circle" text={errorMessage} />
        </View>
      ) : (
        <ListCard>
          <ListRow
            icon="document-outline"
            title="Look for clearing-backup"
            subtitle="The file’s name ends in .json."
          />
          <ListRow
            icon="eye-outline"
            title="You see what’s in it first"
            subtitle="Nothing is added before that."
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="It only adds what’s missing"
            subtitle="Nothing is changed or deleted."
          />
        </ListCard>
      )}
    </IllustratedScreen>
  );
}
