import { MAX_DECIMAL_COUNT, type KeyResultDefinition } from './key-result';

const CURRENCY_SYMBOLS = ['£', '$', '€', '¥', '₹'];

/** Returns "1,200 users", "5.9%", "£300", "Done" or "Not done". */
export function formatKeyResultValue(
  { kind, unit }: Pick<KeyResultDefinition, 'kind' | 'unit'>,
  value: number,
): string {
  if (kind === 'binary') return value >= 1 ? 'Done' : 'Not done';

  const sign = value < 0 ? '-' : '';
  const digits = Math.abs(value).toLocaleString('en-GB', { maximumFractionDigits: MAX_DECIMAL_COUNT });
  if (CURRENCY_SYMBOLS.includes(unit)) return `${sign}${unit}${digits}`;
  return `${sign}${digits}${unit === '' || unit === '%' ? '' : ' '}${unit}`;
}

/** Returns "From 10 to 0 bugs". */
export function describeTarget(keyResult: KeyResultDefinition): string {
  const { startValue, targetValue, unit } = keyResult;
  const startUnit = unit === '%' || CURRENCY_SYMBOLS.includes(unit) ? unit : '';
  const start = formatKeyResultValue({ ...keyResult, unit: startUnit }, startValue);
  return `From ${start} to ${formatKeyResultValue(keyResult, targetValue)}`;
}
