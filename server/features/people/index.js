import { noteHiding, userSubject } from './subject.js';

export const people = { subjects: { user: userSubject }, on: { visibilityChanged: noteHiding } };
