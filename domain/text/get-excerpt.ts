const MAX_EXCERPT_LENGTH = 120;

export function getExcerpt(text: string, maxLength = MAX_EXCERPT_LENGTH): string {
  // Code points, so that the cut does not split a surrogate pair.
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}
