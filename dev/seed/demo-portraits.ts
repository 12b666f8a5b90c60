import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

function getPortraitFilePath(memberId: string): string {
  return path.join(__dirname, 'portraits', `${memberId}.jpg`);
}

/** Returns null for a member who has no file in portraits/, and so shows initials. */
export function getPortraitPhotoPath(memberId: string): string | null {
  return existsSync(getPortraitFilePath(memberId)) ? `photos/${memberId}_portrait` : null;
}

export function readPortraitBase64(memberId: string): string {
  return readFileSync(getPortraitFilePath(memberId), 'base64');
}
