import type { Asset } from '@home-equipment/data/entities/asset';

export default function ShareAssetRecord(_props: { asset: Asset }): null {
  return null;
}
