// Hermes refuses a zone that the phone does not list: iOS lists some only by a former name, and an old Android lacks
// the newest. Each of these has the same clocks today.
const STAND_INS = {
  'Africa/Asmara': 'Africa/Nairobi',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Bangkok',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const accepted = new Set();

function isAccepted(timeZone) {
  if (accepted.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    return false;
  }
  accepted.add(timeZone);
  return true;
}

/** The name under which this engine knows a zone's clocks, if it does. */
export const knownZone = (timeZone) => [timeZone, STAND_INS[timeZone]].find((name) => name && isAccepted(name));

/** What to give `Intl` for a zone. One that it cannot know reads as UTC, which `zoneName` then says. */
export const zoneForIntl = (timeZone) => timeZone && (knownZone(timeZone) ?? 'UTC');
