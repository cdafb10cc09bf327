export const NAMES = [
  'Arjun Nair',
  'Karthik Iyer',
  'Aditya Deshmukh',
  'Farhan Qureshi',
  'Pranav Sathe',
  'Omkar Jadhav',
  'Vikram Rathore',
  'Imran Shaikh',
  'Harpreet Gill',
  'Nikhil Joshi',
  'Joel D’Souza',
  'Gaurav Shinde',
  'Sameer Rao',
];

/** Distinct combinations of the first and last NAMES. With the captain they make 150 players. */
export const FULL_ROSTER_NAMES = Array.from({ length: 149 }, (_, index) => {
  const [firstName] = NAMES[index % NAMES.length].split(' ');
  const [, lastName] = NAMES[Math.floor(index / NAMES.length)].split(' ');
  return `${firstName} ${lastName}`;
});
