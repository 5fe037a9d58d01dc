import type { FileVariant } from '@home-equipment/data/entities/document';

export function variantKey(fileKey: string, variant: FileVariant): string {
  return variant === 'original' ? fileKey : `${fileKey}.${variant}`;
}

export function ownerOfKey(fileKey: string): string {
  return fileKey.slice(0, fileKey.indexOf('/'));
}
