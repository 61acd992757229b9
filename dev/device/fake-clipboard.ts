export function createFakeClipboard() {
  let content = '';
  return {
    copyText(text: string): Promise<void> {
      content = text;
      return Promise.resolve();
    },
    readText: () => content,
  };
}
