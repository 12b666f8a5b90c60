import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useSession } from '@/context/session-context';
import { useAction } from '@/hooks/actions/use-action';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import type { StorageKey } from '@/lib/storage/member-storage';

interface UnsentTextCardProps<Values> {
  draftKey: StorageKey<Values>;
  selectText: (values: Values) => string;
  /** The server's text. A draft that equals it was sent, and only the response was lost. */
  savedText?: string;
  /** Says why the text can no longer be sent. */
  message: string;
}

/** Shows the text of a form's draft, once someone else's change has removed that form. */
export function UnsentTextCard<Values>({
  draftKey,
  selectText,
  savedText,
  message,
}: UnsentTextCardProps<Values>): ReactElement | null {
  const { storage, crashReporter } = useSession();
  const draft = useStoredValue(draftKey);
  const text = draft && selectText(draft).trim();
  const [isDeleting, setIsDeleting] = useState(false);
  const deleteDraft = useAction(() => storage.remove(draftKey));
  const isSent = !!text && text === savedText;

  // Sign-out would otherwise warn about a draft that no screen shows.
  useEffect(() => {
    if (isSent) storage.remove(draftKey).catch(crashReporter.reportError);
  }, [isSent, storage, draftKey, crashReporter]);

  if (!text || isSent) return null;

  return (
    <Card>
      <Notice inline icon="lock" message={`${message} It’s only on this phone.`} />
      <Text selectable userContent>
        {text}
      </Text>
      <Button label="Delete draft" variant="ghost" compact onPress={() => setIsDeleting(true)} />
      <ConfirmSheet
        visible={isDeleting}
        title="Delete this draft?"
        message="You can’t get it back."
        confirmLabel="Delete"
        destructive
        onConfirm={() => deleteDraft.run()}
        onClose={() => setIsDeleting(false)}
      />
    </Card>
  );
}
