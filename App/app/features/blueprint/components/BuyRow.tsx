export default function BuyRow(_props: {
  propertyId: string;
  description: string;
  maker: string;
  partNumber: string;
  size: string;
}): null {
  return null;
}
