export const ADULT_AGE = 18;

/** Both dates are `YYYY-MM-DD`, which compare as text, so no time zone can move a birthday. */
export function isAdultOn(birthDate, today) {
  const comingOfAge = `${Number(birthDate.slice(0, 4)) + ADULT_AGE}${birthDate.slice(4)}`;
  return comingOfAge <= today;
}
