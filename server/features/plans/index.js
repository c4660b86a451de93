import { planIsVisible } from './visibility.js';

export const plans = { subjects: { plan: { visible: planIsVisible } } };
