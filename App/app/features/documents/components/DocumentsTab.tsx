import type { Asset } from '@home-equipment/data/entities/asset';

export default function DocumentsTab(_props: { asset: Asset }): null {
  return null;
}
