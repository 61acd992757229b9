/** The step-by-step screen. Without `date` it is today's run; without `stepId` it resumes. */
export function getFollowPath(target: { routineId: string; date?: string; stepId?: string }) {
  const { routineId, date, stepId } = target;
  return {
    pathname: '/follow/[routineId]',
    params: { routineId, ...(date && { date }), ...(stepId && { stepId }) },
  };
}
