import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';

interface EffectListProps {
  title: string;
  icon: IconName;
  tone: Tone;
  items: readonly string[];
}

export function EffectList({ title, icon, tone, items }: EffectListProps): ReactElement {
  return (
    <View style={styles.list}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Icon inline name={icon} size={20} tone={tone} />
          <Text variant="subhead" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** What a deletion removes and keeps, worded for the member themselves or for an admin. */
export function DeletionEffects({ isOwnData }: { isOwnData: boolean }): ReactElement {
  const [pronoun, possessive] = isOwnData ? ['you', 'Your'] : ['they', 'Their'];

  return (
    <View style={styles.effects}>
      <EffectList
        title="What’s removed"
        icon="remove-circle-outline"
        tone="error"
        items={[
          `${possessive} name, e-mail, photo, job title, department and start date`,
          `${possessive} private notes, goals, devices, activity and notifications`,
          'Unfinished reviews in open cycles',
        ]}
      />
      <EffectList
        title="What stays"
        icon="check-circle-outline"
        tone="success"
        items={[
          `Feedback, recognition, shared agendas and submitted reviews that ${pronoun} wrote or received, shown as “Former member”`,
          `${possessive} name, if someone typed it into a message`,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  effects: { gap: spacing.xl },
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
