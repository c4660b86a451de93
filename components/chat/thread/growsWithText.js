/** A phone's multiline input grows unaided. */
export const growsWithText = null;
