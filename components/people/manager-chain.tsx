import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { useOrganisation } from '@/context/identity-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { useTheme } from '@/hooks/use-theme';

import { PersonRow } from './people-list';

interface ManagerChainProps {
  /** The managers above `manager`, from the top down. */
  ancestors: readonly DirectoryMember[];
  manager: DirectoryMember;
  /** `null` selects the top of the organisation. */
  onSelect: (managerId: string | null) => void;
}

function Connector(): ReactElement {
  return <View style={[styles.connector, { backgroundColor: useTheme().colors.outline }]} />;
}

export function ManagerChain({ ancestors, manager, onSelect }: ManagerChainProps): ReactElement {
  const organisation = useOrganisation();
  const { colors } = useTheme();

  return (
    <View>
      <View style={styles.link}>
        <Chip
          label={organisation.name}
          accessibilityLabel={`Top of ${organisation.name}`}
          icon="apartment"
          onPress={() => onSelect(null)}
        />
      </View>
      <Connector />
      {ancestors.map((ancestor) => (
        <Fragment key={ancestor.id}>
          <View style={styles.link}>
            <Chip
              label={ancestor.name}
              accessibilityLabel={`Up to ${ancestor.name}`}
              leading={<MemberAvatar member={ancestor} size={24} />}
              onPress={() => onSelect(ancestor.id)}
            />
          </View>
          <Connector />
        </Fragment>
      ))}
      <Card style={[styles.manager, { borderColor: colors.brand }]}>
        <PersonRow member={manager} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', justifyContent: 'center' },
  // The negative margin crosses the chips' touch padding.
  connector: { alignSelf: 'center', width: 1.5, height: spacing.lg, marginVertical: -spacing.xs },
  manager: { marginTop: spacing.xs, padding: 0, borderWidth: 1.5 },
});
