export const PLACE_ICONS = {
  beach: 'umbrella-outline',
  resort: 'bed-outline',
  campground: 'bonfire-outline',
  club: 'people-outline',
  hot_spring: 'water-outline',
  sauna: 'flame-outline',
};

/** Text without case, accents or punctuation, so that "cap d'agde" finds "Cap d’Agde". */
export const searchKey = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s'’.,()-]+/g, ' ')
    .toLowerCase();
