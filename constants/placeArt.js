const day = {
  sun: '#FFFBEA',
  cloud: '#FFFFFF',
  foam: '#FFFFFF',
  sand: ['#FBEBC8', '#E9C48C'],
  grass: ['#9CCB78', '#3F8F63'],
  leaf: '#3E9468',
  leafDark: '#1F6552',
  wood: '#C4814E',
  woodDark: '#7A4630',
  wall: '#FFF9EF',
  wallShade: '#EBDCC8',
  roof: '#D9694A',
  window: '#27647C',
  fire: ['#FFD76A', '#FF8A3D'],
  rock: '#9AA3AE',
  rockDark: '#66717F',
  shadow: '#12303A',
  cloths: ['#FF7A59', '#FFC145', '#00B3BD', '#F2668B'],
};

const night = {
  sun: '#FFF6DA',
  cloud: '#FFFFFF',
  foam: '#BFE3F2',
  sand: ['#77789A', '#363A5C'],
  grass: ['#285B60', '#0E2A36'],
  leaf: '#1B4F55',
  leafDark: '#0C2C38',
  wood: '#7A5650',
  woodDark: '#3B2B38',
  wall: '#B9BFDD',
  wallShade: '#8C94BC',
  roof: '#74455A',
  window: '#FFD27A',
  fire: ['#FFE08A', '#FF8A3D'],
  rock: '#4B587A',
  rockDark: '#2C3654',
  shadow: '#02060F',
  cloths: ['#E0795F', '#E3B158', '#2AA9B5', '#C9658B'],
};

/** The colours of the drawn place cards. Each theme has a few moods; `ridges` run from far to near. */
export const PLACE_ART_MOODS = {
  light: [
    {
      ...day,
      sky: ['#2F8FDB', '#7CC8F0', '#E6F7F6'],
      ridges: ['#A9D2E6', '#74B4C6', '#4A9A9C'],
      water: ['#0F93BC', '#5FE0D6'],
    },
    {
      ...day,
      sky: ['#4B8FCF', '#F3C4A8', '#FFE9B0'],
      ridges: ['#E2B2AA', '#AE93A8', '#5F8792'],
      water: ['#2F8FAE', '#8EDCCB'],
    },
    {
      ...day,
      sky: ['#1FA7BD', '#8EDDD8', '#FFF4D2'],
      ridges: ['#B2DCCF', '#7DBFB4', '#4B9E8F'],
      water: ['#0A8FA6', '#74E3CF'],
    },
    {
      ...day,
      sky: ['#6C83D8', '#C3B9EC', '#FFDCC8'],
      ridges: ['#C5B6DD', '#929BCB', '#5B86A6'],
      water: ['#4683C4', '#8DDDE0'],
    },
  ],
  dark: [
    {
      ...night,
      sky: ['#080F2B', '#17306A', '#3F74A0'],
      ridges: ['#31568A', '#22406E', '#162F52'],
      water: ['#163E6E', '#1F8CA0'],
    },
    {
      ...night,
      sky: ['#0F1238', '#3C3172', '#CF7E78'],
      ridges: ['#68497F', '#3F366B', '#22294F'],
      water: ['#33386F', '#2A86A0'],
    },
    {
      ...night,
      sky: ['#04141F', '#0B3A4E', '#2E9591'],
      ridges: ['#1F6673', '#164C5D', '#0E3747'],
      water: ['#0D475C', '#1C9A9C'],
    },
  ],
};
