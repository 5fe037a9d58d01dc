import type { FileVariant } from '@home-equipment/data/entities/document';

export function variantKey(fileKey: string, variant: FileVariant): string {
  return variant === 'original' ? fileKey : `${fileKey}.${variant}`;
}
