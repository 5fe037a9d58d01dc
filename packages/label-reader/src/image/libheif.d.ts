// The package declares no types for its bundle.
declare module 'libheif-js/libheif-wasm/libheif-bundle.js' {
  interface Decoded {
    /** Set on a failure, with its message. */
    code?: object;
    message?: string;
    channels?: {
      data: Uint8Array;
      width: number;
      height: number;
      stride: number;
    }[];
  }

  export default function createLibheif(): {
    HeifDecoder: new () => { decode(bytes: Uint8Array): { handle: object }[] };
    heif_image_handle_is_primary_image(handle: object): number;
    heif_js_decode_image2(
      handle: object,
      colorspace: object,
      chroma: object,
    ): Promise<Decoded>;
    heif_colorspace: { heif_colorspace_RGB: object };
    heif_chroma: { heif_chroma_interleaved_RGB: object };
    heif_error_code: { heif_error_Memory_allocation_error: object };
  };
}
