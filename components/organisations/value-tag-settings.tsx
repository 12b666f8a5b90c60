import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useOrganisation } from '@/context/identity-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import {
  hasValueTag,
  MAX_VALUE_TAG_COUNT,
  MAX_VALUE_TAG_LENGTH,
  valueTagSchema,
} from '@/domain/organisations/value-tags';
import { useOrganisationChange } from '@/hooks/organisations/use-organisation-change';

import { TextSettingSheet } from './text-setting-sheet';

export function ValueTagSettings(): ReactElement {
  const { valueTags } = useOrganisation();
  const [openSheet, setOpenSheet] = useState<'add' | 'remove' | null>(null);
  const [tagToRemove, setTagToRemove] = useState('');
  const removal = useOrganisationChange(() => setOpenSheet(null));
  const newTagSchema = valueTagSchema.check(
    z.refine((text) => !hasValueTag(valueTags, text), getReasonMessage('value_tag_duplicate')),
  );

  function confirmRemoval(valueTag: string): void {
    setTagToRemove(valueTag);
    setOpenSheet('remove');
  }

  return (
    <>
      <SectionHeader title="Values" subtitle="People can pick one when they recognise a colleague." />
      <Card>
        {valueTags.length === 0 ? (
          <Text tone="secondary">No values yet. Add what your organisation cares about most.</Text>
        ) : (
          <View style={styles.tags}>
            {valueTags.map((valueTag) => (
              <Chip
                key={valueTag}
                label={valueTag}
                accessibilityLabel={`Remove ${valueTag}`}
                tone="brand"
                trailingIcon="close"
                onPress={() => confirmRemoval(valueTag)}
              />
            ))}
          </View>
        )}
        {valueTags.length < MAX_VALUE_TAG_COUNT ? (
          <Button
            label="Add a value"
            icon="add"
            variant="secondary"
            compact
            onPress={() => setOpenSheet('add')}
          />
        ) : (
          <Notice inline message={getReasonMessage('value_tag_limit')} />
        )}
      </Card>
      <TextSettingSheet
        visible={openSheet === 'add'}
        draftName="value-tag"
        title="Add a value"
        label="Value"
        hint="A word or two works best."
        submitLabel="Add"
        initialText=""
        characterLimit={MAX_VALUE_TAG_LENGTH}
        schema={newTagSchema}
        createChange={(text) => ({ kind: 'add_value_tag', valueTag: text })}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        visible={openSheet === 'remove'}
        title={`Remove “${tagToRemove}”?`}
        message="No one will be able to pick it. Recognition that already has it keeps it."
        confirmLabel="Remove"
        destructive
        onConfirm={() => removal.run({ kind: 'remove_value_tag', valueTag: tagToRemove })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
