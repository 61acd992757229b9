/** For identifiers and statement texts. They come from the code, so the cache stays small. */
export function memoizeText(convertText: (text: string) => string): (text: string) => string {
  const results = new Map<string, string>();
  return (text) => {
    const result = results.get(text) ?? convertText(text);
    results.set(text, result);
    return result;
  };
}
