import { openSettings } from 'expo-linking';
import { useState } from 'react';

import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { useAction } from '@/hooks/actions/use-action';
import type { PhotoSource } from '@/lib/profile/photo-permission';
import { pickPhoto } from '@/lib/profile/pick-photo';
import { savePhoto } from '@/lib/profile/profile-writes';

export interface ProfilePhoto {
  isSaving: boolean;
  /** The source whose permission the latest attempt was denied. */
  deniedSource: PhotoSource | null;
  replacePhoto(source: PhotoSource): Promise<boolean>;
  removePhoto(): Promise<boolean>;
  /** Also clears `deniedSource`, since the permission may have changed when the member returns. */
  openPermissionSettings(): Promise<void>;
}

export function useProfilePhoto(): ProfilePhoto {
  const session = useSession();
  const { photoPath } = useCurrentMember();
  const { showToast } = useToast();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  // A separate action, so that Retry uploads the same photo without opening the picker again.
  const save = useAction(async (jpegBase64: string | null) => {
    await savePhoto(session, photoPath, jpegBase64);
    showToast({ message: jpegBase64 === null ? 'Photo removed' : 'Photo updated' });
  });

  const pick = useAction(
    async (source: PhotoSource) => {
      const result = await pickPhoto(session, source);
      setDeniedSource(result.status === 'denied' ? source : null);
      if (result.status === 'picked') await save.run(result.jpegBase64);
    },
    { failureMessage: 'We couldn’t open that photo. Please try again.' },
  );

  return {
    isSaving: save.isPending,
    deniedSource,
    replacePhoto: pick.run,
    removePhoto: () => save.run(null),
    async openPermissionSettings() {
      await openSettings();
      setDeniedSource(null);
    },
  };
}
