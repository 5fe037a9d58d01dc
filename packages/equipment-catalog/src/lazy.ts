/** Builds an index on first use, so that importing the catalogue costs a phone nothing at launch. */
export function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
