import type { ReactNode } from 'react';

import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/checkIn';
import { countCharacters, sanitizeText } from '../../domain/text';
import { useLocale } from '../../hooks/useLocale';
import { getNoteError } from './draft';
import { useDraft, useDraftStore } from './draftStore';

export function NoteField(): ReactNode {
  const { formatNumber } = useLocale();
  const draftStore = useDraftStore();
  const note = useDraft((draft) => draft.note);
  const error = getNoteError(note);
  const characterCount = countCharacters(sanitizeText(note));
  return (
    <TextField
      label="Note"
      isLabelHidden
      multiline
      placeholder="Add a note, if you like"
      value={note}
      onChangeText={(text) => draftStore.setState({ note: text })}
      error={error}
      // A fixed height keeps the whole field above the keyboard; longer text scrolls inside it.
      className="h-[6.25rem] max-h-36"
      footer={
        <Text
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          className="px-4 pb-3 text-right"
        >
          {`${formatNumber(characterCount)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
        </Text>
      }
    />
  );
}
