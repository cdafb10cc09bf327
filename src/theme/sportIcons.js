export const sportIcons = {
  cricket: 'cricket',
  football: 'soccer',
  futsal: 'soccer-field',
  hockey: 'hockey-sticks',
  basketball: 'basketball',
  kabaddi: 'kabaddi',
  badminton: 'badminton',
  tennis: 'tennis',
  table_tennis: 'table-tennis',
  volleyball: 'volleyball',
  pickleball: 'racquetball',
};
