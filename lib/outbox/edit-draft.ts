/** The name of the draft that holds the user's changes to a refused outbox item. */
export function getEditDraftName(itemId: string): string {
  return `edit/${itemId}`;
}
