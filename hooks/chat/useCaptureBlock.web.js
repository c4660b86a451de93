/** A browser cannot stop a screenshot; the watermark is the only guard there. */
export function useCaptureBlock() {}
