import { firestore } from '../platform/firebase';
import type { CreateEvent } from '../platform/triggers';

// The app uploads a photo before it sets photoPath, and a member may be doing so on two phones at once.
const NEWEST_PHOTO_COUNT = 2;

/** Rules cannot count documents, so this bounds a member's photos to the current one and the newest. */
export async function removeUnusedPhotos(event: CreateEvent): Promise<void> {
  const memberId: string | undefined = event.data?.get('memberId');
  if (memberId === undefined) return;

  await firestore.runTransaction(async (transaction) => {
    const [member, photos] = await Promise.all([
      transaction.get(firestore.collection('members').doc(memberId)),
      transaction.get(firestore.collection('photos').where('memberId', '==', memberId).select('createdAt')),
    ]);
    const unusedPhotos = photos.docs
      .sort((first, second) => second.get('createdAt').toMillis() - first.get('createdAt').toMillis())
      .slice(NEWEST_PHOTO_COUNT)
      .filter(({ ref }) => ref.path !== member.get('photoPath'));
    for (const { ref } of unusedPhotos) transaction.delete(ref);
  });
}
