import type { Asset } from '@home-equipment/data/entities/asset';

export default function AssetReceipts(_props: { asset: Asset }): null {
  return null;
}
