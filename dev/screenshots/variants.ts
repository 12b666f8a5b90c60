export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

export interface VariantOptions {
  includesNarrow: boolean;
  includesLargeText: boolean;
}

export const LIGHT_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  fontScale: 1,
};

/** One page passes through the variants in order. Large text is last because it is not reverted. */
export function listVariants({ includesNarrow, includesLargeText }: VariantOptions): Variant[] {
  const variants: Variant[] = [LIGHT_VARIANT, { ...LIGHT_VARIANT, name: 'dark', colorScheme: 'dark' }];
  if (includesNarrow)
    variants.push({ ...LIGHT_VARIANT, name: 'narrow', viewport: { width: 320, height: 693 } });
  if (includesLargeText) variants.push({ ...LIGHT_VARIANT, name: 'large-text', fontScale: 2 });
  return variants;
}
