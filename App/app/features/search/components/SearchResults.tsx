export default function SearchResults(_props: {
  query: string;
  propertyId: string;
  assetId?: string;
}): null {
  return null;
}
