export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      // The scanner registers these two.
      ScannedAsset: { assetId: string };
      ReadPhoto: { assetId: string };
    }
  }
}
