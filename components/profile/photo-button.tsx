import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import type { ProfilePhoto } from '@/hooks/profile/use-profile-photo';
import { useTheme } from '@/hooks/use-theme';

export function PhotoButton({ photo }: { photo: ProfilePhoto }): ReactElement {
  const { colors } = useTheme();
  const member = useCurrentMember();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasPhoto = member.photoPath !== null;

  const pickActions: SheetAction[] = [
    { label: 'Take photo', icon: 'photo-camera', onPress: () => photo.replacePhoto('camera') },
    { label: 'Choose from gallery', icon: 'photo-library', onPress: () => photo.replacePhoto('library') },
  ];
  const removeAction: SheetAction = {
    label: 'Remove photo',
    icon: 'delete-outline',
    destructive: true,
    onPress: photo.removePhoto,
  };

  return (
    <>
      <Touchable
        aria-label={hasPhoto ? 'Change photo' : 'Add a photo'}
        aria-busy={photo.isSaving}
        disabled={photo.isSaving}
        onPress={() => setIsChoosing(true)}
      >
        <MemberAvatar member={member} size={96} />
        {photo.isSaving && (
          <View style={[StyleSheet.absoluteFill, styles.circle, { backgroundColor: colors.backdrop }]}>
            <ActivityIndicator color={colors.onBrand} />
          </View>
        )}
        <View
          style={[
            styles.circle,
            styles.badge,
            { backgroundColor: colors.buttonFill, borderColor: colors.card },
          ]}
        >
          <Icon name="photo-camera" size={17} color={colors.onBrand} />
        </View>
      </Touchable>
      <ActionSheet
        visible={isChoosing}
        title="Profile photo"
        actions={hasPhoto ? [...pickActions, removeAction] : pickActions}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: { position: 'absolute', right: -4, bottom: -2, width: 36, height: 36, borderWidth: 3 },
});
