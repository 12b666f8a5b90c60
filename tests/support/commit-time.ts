import { adminFirestore } from './admin';

/** Returns the time of a document's last write. Documents that one transaction wrote share it. */
export async function readCommitTime(path: string): Promise<string> {
  const { updateTime } = await adminFirestore.doc(path).get();
  if (!updateTime) throw new Error(`${path} does not exist`);
  return updateTime.valueOf();
}
