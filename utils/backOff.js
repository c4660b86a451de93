/** The wait before the next try, which doubles with each failure. */
export const waitAfter = (failures, { firstMs, longestMs }) => Math.min(firstMs * 2 ** failures, longestMs);
