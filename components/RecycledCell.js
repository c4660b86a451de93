/** On a phone the list's own cell serves. */
export const RecycledCell = undefined;
