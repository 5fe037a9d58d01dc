/** A file in temporary storage. To use it later, pass it to `fileStore.keep`. */
export interface PickedFile {
  /** Good as an `Image` source until the app closes. */
  uri: string;
  name: string;
  /** As the system reports it, which is not proof of the content. */
  mime: string;
  size: number;
}

export interface PickOptions {
  multiple?: boolean;
}
