/** Resolves to `ok`, or to the error code that `request` rejects with. */
export function getOutcome(request) {
  return request.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );
}
