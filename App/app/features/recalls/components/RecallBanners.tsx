export default function RecallBanners(_props: {
  propertyId: string;
  assetId?: string;
}): null {
  return null;
}
