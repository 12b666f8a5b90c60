import { useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { playErrorHaptic } from '@/components/ui/haptics';

type SubmittableForm<FieldName> = {
  state: { isValid: boolean };
  handleSubmit(): Promise<void>;
  getFieldMeta(name: FieldName): { isValid: boolean } | undefined;
};

type ErrorScroll = { scrollRef: RefObject<ScrollView | null>; submitForm: () => Promise<void> };

/** After an invalid submit, scrolls a short form to its start if `firstFieldName` is invalid, else to its end. */
export function useErrorScroll<FieldName extends string>(
  form: SubmittableForm<FieldName>,
  firstFieldName: FieldName,
): ErrorScroll {
  const scrollRef = useRef<ScrollView>(null);

  async function submitForm(): Promise<void> {
    await form.handleSubmit();
    if (form.state.isValid) return;

    playErrorHaptic();
    Keyboard.dismiss();
    if (form.getFieldMeta(firstFieldName)?.isValid) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  return { scrollRef, submitForm };
}
