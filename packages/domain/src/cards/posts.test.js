import { removePostedCard } from './posts.js';

test('a post stays as a shared scorecard when its card is removed', () => {
  const post = { authorId: 'rohan', card: { mediaId: 'media-1' } };

  expect(removePostedCard(post)).toEqual({ authorId: 'rohan', card: null });
});

test('removing a card creates no post for a match that was not shared', () => {
  expect(removePostedCard(undefined)).toBeNull();
});
