import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const TEST_LOGINS = [
  { label: 'Admin', memberId: MEMBER_IDS.admin },
  { label: 'Manager', memberId: MEMBER_IDS.manager },
  { label: 'Employee', memberId: MEMBER_IDS.employee },
  { label: 'New organisation', memberId: MEMBER_IDS.newAdmin },
];

interface TestLoginMenuProps {
  onSelectMember(memberId: string): void;
}

export function TestLoginMenu({ onSelectMember }: TestLoginMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.menu, { top: insets.top + 4 }]}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        hitSlop={8}
        onPress={() => setIsOpen(!isOpen)}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <Text style={styles.toggleLabel}>Test logins</Text>
      </Pressable>
      {isOpen &&
        TEST_LOGINS.map(({ label, memberId }) => (
          <Pressable
            key={memberId}
            role="button"
            onPress={() => onSelectMember(memberId)}
            style={({ pressed }) => [styles.item, pressed && styles.pressed]}
          >
            <Text style={styles.itemLabel}>{label}</Text>
          </Pressable>
        ))}
    </View>
  );
}

// The colours are outside the app's theme so that the menu is not mistaken for part of the product.
const styles = StyleSheet.create({
  menu: { position: 'absolute', right: 12, borderRadius: 14, overflow: 'hidden', backgroundColor: '#3A3A44' },
  toggle: { minHeight: 28, justifyContent: 'center', paddingHorizontal: 12 },
  toggleLabel: { color: '#D8D8E0', fontSize: 12, fontWeight: '600', textAlign: 'right' },
  item: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: '#5C5C68',
  },
  itemLabel: { color: '#FFFFFF', fontSize: 15 },
  pressed: { backgroundColor: '#5C5C68' },
});
