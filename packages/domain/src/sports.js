export const SPORT_NAMES = {
  cricket: 'Cricket',
  football: 'Football',
  futsal: 'Futsal',
  hockey: 'Hockey',
  basketball: 'Basketball',
  kabaddi: 'Kabaddi',
  badminton: 'Badminton',
  tennis: 'Tennis',
  table_tennis: 'Table tennis',
  volleyball: 'Volleyball',
  pickleball: 'Pickleball',
};

export const SPORT_KEYS = Object.keys(SPORT_NAMES);
