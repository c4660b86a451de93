export const REACTION_EMOJI = { like: '👍', sun: '☀️', wave: '👋', laugh: '😄', thanks: '🙏' };
