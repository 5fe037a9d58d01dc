/** A phone has no tab to close; the web twin warns before one closes. */
export default function useUnloadWarning(_dirty: boolean): void {}
