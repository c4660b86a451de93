import { routes } from './routes.js';
import { noteHiding, userSubject } from './subject.js';

export const people = { routes, subjects: { user: userSubject }, on: { visibilityChanged: noteHiding } };
