import { useQueries } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';

/** Returns a URI for each path, or undefined while it loads, when it fails, and for a null path. */
export function usePhotoUris(photoPaths: readonly (string | null)[]): (string | undefined)[] {
  const { photoStore } = useServices();
  const uniquePaths = [...new Set(photoPaths)].filter((photoPath) => photoPath !== null);
  const results = useQueries({
    queries: uniquePaths.map((photoPath) => ({
      queryKey: ['photo', photoPath],
      queryFn: () => photoStore.getPhotoUri(photoPath),
      staleTime: Infinity,
      // A photo that was first needed offline appears after the device reconnects.
      retry: (_failureCount: number, error: Error) => getFirebaseErrorCode(error) === 'unavailable',
    })),
  });
  return photoPaths.map((photoPath) =>
    photoPath ? results[uniquePaths.indexOf(photoPath)]?.data : undefined,
  );
}
