import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { useProfilePhoto } from '@/hooks/profile/use-profile-photo';

import { EditProfileSheet } from './edit-profile-sheet';
import { PhotoButton } from './photo-button';

const PERMISSION_NOTICES = {
  camera: { title: 'Camera access is off', message: 'To take a photo, allow camera access in Settings.' },
  library: { title: 'Photo access is off', message: 'To choose a photo, allow photo access in Settings.' },
};

export function ProfileCard(): ReactElement {
  const { name, jobTitle, department, email } = useCurrentMember();
  const photo = useProfilePhoto();
  const [isEditing, setIsEditing] = useState(false);
  const position = [jobTitle, department].filter(Boolean).join(' · ');

  return (
    <Card style={styles.card}>
      <PhotoButton photo={photo} />
      <View style={styles.identity}>
        <Text role="heading" variant="title" align="center">
          {name}
        </Text>
        {!!position && (
          <Text variant="subhead" align="center">
            {position}
          </Text>
        )}
        <Text variant="subhead" tone="secondary" align="center" maxFontSizeMultiplier={1.3}>
          {email}
        </Text>
      </View>
      {photo.deniedSource && (
        <Notice
          {...PERMISSION_NOTICES[photo.deniedSource]}
          icon="no-photography"
          tone="warning"
          action={{ label: 'Open Settings', onPress: photo.openPermissionSettings }}
          style={styles.notice}
        />
      )}
      <Button
        label="Edit profile"
        icon="edit"
        variant="secondary"
        compact
        onPress={() => setIsEditing(true)}
      />
      <EditProfileSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  identity: { alignSelf: 'stretch', gap: 2 },
  notice: { alignSelf: 'stretch' },
});
