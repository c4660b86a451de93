const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a right-to-left name from turning the English sentence around it back to front. */
export const isolateDirection = (value) => (RIGHT_TO_LEFT.test(value) ? `\u200e\u2068${value}\u2069` : value);
