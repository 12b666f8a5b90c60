import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { MAX_PRIVATE_NOTE_LENGTH } from '@/domain/one-on-ones/private-note';
import type { PrivateNoteEditor } from '@/stores/one-on-ones/private-note-editor';

interface PrivateNoteFieldProps {
  editor: PrivateNoteEditor;
  partner: DirectoryMember;
  isReadOnly: boolean;
}

export function PrivateNoteField({ editor, partner, isReadOnly }: PrivateNoteFieldProps): ReactElement {
  const body = useStore(editor.store, (state) => state.body);
  const isLoaded = useStore(editor.store, (state) => state.isLoaded);
  const isTooLong = body.length > MAX_PRIVATE_NOTE_LENGTH;

  return (
    <>
      <Notice
        tone="info"
        icon="lock"
        title="Only you can read this"
        message={`It’s hidden from ${getFirstName(partner)} and from admins.`}
      />
      {!isLoaded && (
        <Notice
          tone="warning"
          icon="cloud-off"
          title="Not on this phone yet"
          message={`Anything you wrote before appears once it has loaded.${isReadOnly ? '' : ' What you write now is kept with it.'}`}
        />
      )}
      {isReadOnly && (isLoaded || body !== '') && (
        <Card>
          <Text selectable userContent tone={body ? 'primary' : 'secondary'}>
            {body || 'You didn’t write a private note.'}
          </Text>
        </Card>
      )}
      {!isReadOnly && (
        <TextField
          label="Your private note"
          hideLabel
          multiline
          placeholder="Thoughts, reminders, things to follow up…"
          value={body}
          characterLimit={isTooLong ? MAX_PRIVATE_NOTE_LENGTH : undefined}
          error={isTooLong ? getReasonMessage('private_note_too_long') : undefined}
          onChangeText={(text) => editor.setBody(text)}
          onBlur={() => void editor.save()}
          style={styles.input}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 240 },
});
