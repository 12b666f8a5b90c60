/** Returns "1,200". On Android, each call of `toLocaleString` builds a native formatter, which delays the launch. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 review" or "1,200 reviews". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
