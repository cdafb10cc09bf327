export const TEST_LOGINS = [
  {
    email: 'rohan@example.com',
    displayName: 'Rohan Kulkarni',
    description: 'Cricket captain, Free plan',
    plan: 'free',
  },
  {
    email: 'nikhil@example.com',
    displayName: 'Nikhil Joshi',
    description: 'Member with dues, Free plan',
    plan: 'free',
  },
  {
    email: 'sneha@example.com',
    displayName: 'Sneha Kale',
    description: 'Badminton captain, Captain plan',
    plan: 'captain',
  },
  {
    email: 'vikram@example.com',
    displayName: 'Vikram Rathore',
    description: 'Football captain, Club plan',
    plan: 'club',
  },
];
