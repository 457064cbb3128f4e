import { useState, type ReactNode } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import { shallow } from 'zustand/shallow';

import { EditorScreen } from '../../components/EditorScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { findUserResource, upsertUserResource } from '../../db/resources';
import { RESOURCE_TYPES, type ResourceType } from '../../domain/resource';
import { showSuccessToast } from '../../hooks/toasts';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useEditorInput } from '../../hooks/useEditorInput';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import {
  EMPTY_RESOURCE_FORM,
  getResourceFormErrors,
  sanitizeResourceForm,
  type ResourceForm,
} from './resourceForm';
import { useResourceDeletion } from './useResourceDeletion';

const TYPE_LABELS: Record<ResourceType, string> = { phone: 'Phone', text: 'Text', web: 'Web' };
const TYPE_OPTIONS = RESOURCE_TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }));

const VALUE_FIELD_PROPS: Record<ResourceType, TextInputProps & { label: string }> = {
  phone: { label: 'Phone number', placeholder: 'The number to call', keyboardType: 'phone-pad' },
  text: { label: 'Phone number', placeholder: 'The number to text', keyboardType: 'phone-pad' },
  web: { label: 'Web address', placeholder: 'example.org', keyboardType: 'url' },
};

export function ResourceEditorScreen({ route }: RootScreenProps<'ResourceEditor'>): ReactNode {
  const { clock, crypto } = useServices();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const [id] = useState(() => route.params.resourceId ?? crypto.createUuid());
  const [original] = useState(() => findUserResource(database, id));
  const initialForm = original ?? EMPTY_RESOURCE_FORM;
  const [form, setForm] = useEditorInput<ResourceForm>(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const deletion = useResourceDeletion(id);
  const errors = getResourceFormErrors(form);

  function changeForm(changes: Partial<ResourceForm>): void {
    setForm((currentForm) => ({ ...currentForm, ...changes }));
  }

  function saveResource(): boolean {
    setIsSubmitted(true);
    if (Object.values(errors).some(Boolean)) {
      // The keyboard could cover the field that has the error.
      Keyboard.dismiss();
      return false;
    }
    const resource = { ...sanitizeResourceForm(form), id, createdAt: clock.getNow().toISOString() };
    const isSaved = writeDatabase(() => upsertUserResource(database, resource));
    if (isSaved) showSuccessToast('Resource saved');
    return isSaved;
  }

  return (
    <EditorScreen
      title={original ? 'Edit resource' : 'New resource'}
      hasUnsavedInput={!shallow(sanitizeResourceForm(form), sanitizeResourceForm(initialForm))}
      onSave={saveResource}
      deletion={original ? { ...deletion, label: 'Delete resource' } : undefined}
    >
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={form.type}
        onChange={(type) => changeForm({ type })}
      />
      <TextField
        label="Title"
        placeholder="Who or what is it?"
        value={form.title}
        error={isSubmitted ? errors.title : null}
        onChangeText={(title) => changeForm({ title })}
      />
      <TextField
        {...VALUE_FIELD_PROPS[form.type]}
        autoCapitalize="none"
        autoCorrect={false}
        value={form.value}
        error={isSubmitted ? errors.value : null}
        onChangeText={(value) => changeForm({ value })}
      />
      <TextField
        label="Note"
        placeholder="Optional: hours or an extension"
        multiline
        className="min-h-24"
        value={form.note}
        error={errors.note}
        onChangeText={(note) => changeForm({ note })}
      />
    </EditorScreen>
  );
}
