import { useQueries } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';

/** Returns a URI for each path, or undefined while it loads, when it fails, and for a null path. */
export function usePhotoUris(photoPaths: readonly (string | null)[]): (string | undefined)[] {
  const { photoStore } = useServices();
  const uniquePaths = [...new Set(photoPaths)].filter((photoPath) => photoPath !== null);
  const results = useQueries({
    queries: uniquePaths.map((photoPath) => ({
      queryKey: ['photo', photoPath],
      queryFn: () => photoStore.getPhotoUri(photoPath),
      staleTime: Infinity,
    })),
  });
  return photoPaths.map((photoPath) =>
    photoPath ? results[uniquePaths.indexOf(photoPath)]?.data : undefined,
  );
}
