import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useRosterSource } from '@/hooks/roster/use-roster-source';
import type { RosterSource } from '@/lib/roster/read-roster-source';

import { DiscardListSheet } from './discard-list-sheet';

interface SourceStepProps {
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onRead: (source: RosterSource) => Promise<void>;
}

export function SourceStep({ pastedText, onChangePastedText, onRead }: SourceStepProps): ReactElement {
  const { error, clearError, readFile, readPastedText } = useRosterSource(onRead);
  const hasText = pastedText.trim() !== '';

  function changePastedText(text: string): void {
    clearError();
    onChangePastedText(text);
  }

  return (
    <Screen
      title="Import members"
      footer={
        <>
          {error?.kind === 'paste' && <FieldError message={error.message} />}
          <Button label="Continue" disabled={!hasText} onPress={() => readPastedText(pastedText)} />
        </>
      }
    >
      <Card style={styles.fileCard}>
        <IconTile icon="upload-file" size={56} />
        <Text role="heading" variant="headline" align="center">
          Start from an Excel or CSV file
        </Text>
        <Text variant="subhead" tone="secondary" align="center">
          Use an export from your HR system, Google Workspace or Microsoft Entra. You’ll see a preview first.
        </Text>
        <Button label="Choose a file" compact onPress={readFile} />
      </Card>
      {error?.kind === 'file' && <Notice icon="error-outline" tone="error" message={error.message} />}
      <TextField
        label="Or paste a list"
        hint="E-mail addresses, or rows copied from a spreadsheet."
        placeholder={'ada@company.com\nBen Bell <ben@company.com>'}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        onChangeText={changePastedText}
      />
      <Notice
        inline
        icon="lock"
        message="Only names, addresses, job titles, departments, start dates and managers leave this phone."
      />
      <DiscardListSheet hasText={hasText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fileCard: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
});
