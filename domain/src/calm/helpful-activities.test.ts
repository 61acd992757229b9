import { expect, test } from 'vitest';
import { listHelpfulActivities } from './helpful-activities';

const createSessions = (activity, ratings) =>
  ratings.map((afterRating) => ({ activity, afterRating }));

test('a skipped rating counts neither for nor against an activity', () => {
  expect(listHelpfulActivities(createSessions('timer', [5, 4, 3, null]))).toEqual([
    { activity: 'timer', helpedCount: 2, ratedCount: 3 },
  ]);
});

test('only activities that have helped are listed, most often first', () => {
  const sessions = [
    ...createSessions('breathing', [4]),
    ...createSessions('grounding', [1, 3]),
    ...createSessions('timer', [4, 5]),
  ];
  const activities = listHelpfulActivities(sessions).map(({ activity }) => activity);
  expect(activities).toEqual(['timer', 'breathing']);
});
