const MAX_LISTED_NAME_COUNT = 3;

/** Returns "Ada", "Ada and Ben", "Ada, Ben and Cy" or "Ada, Ben and 4 others". */
export function formatNameList(names: readonly string[]): string {
  if (names.length <= 1) return names.join('');
  if (names.length <= MAX_LISTED_NAME_COUNT) return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;

  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return `${listedNames.join(', ')} and ${names.length - listedNames.length} others`;
}
