import { firestore } from '../platform/firebase';
import type { UpdateEvent } from '../platform/triggers';

/** The app deletes the previous photo too, but not after a lost response or a kill. */
export async function removeReplacedPhoto({ data }: UpdateEvent): Promise<void> {
  const previousPath: string | null | undefined = data?.before.get('photoPath');
  if (previousPath && previousPath !== data?.after.get('photoPath'))
    await firestore.doc(previousPath).delete();
}
