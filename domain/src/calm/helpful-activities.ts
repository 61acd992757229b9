import { CALM_ACTIVITIES, type CalmActivity } from '../entities/support';

/** 4 is "Good" and 5 is "Very good". */
const MIN_HELPFUL_RATING = 4;

export interface HelpfulActivity {
  activity: CalmActivity;
  helpedCount: number;
  ratedCount: number;
}

/** The activities that have helped at least once, most often first. Skipped ratings do not count. */
export function listHelpfulActivities(
  sessions: { activity: CalmActivity; afterRating: number | null }[],
): HelpfulActivity[] {
  return CALM_ACTIVITIES.map((activity) => {
    const ratings = sessions
      .filter((session) => session.activity === activity)
      .flatMap(({ afterRating }) => afterRating ?? []);
    const helpedCount = ratings.filter((rating) => rating >= MIN_HELPFUL_RATING).length;
    return { activity, helpedCount, ratedCount: ratings.length };
  })
    .filter(({ helpedCount }) => helpedCount > 0)
    .sort((a, b) => b.helpedCount - a.helpedCount);
}
