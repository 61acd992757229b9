export const speech = {
  readAloud: 'Read aloud',
  stop: 'Stop reading',
  failed: 'This device could not read the text aloud. Try again, or close and open the app.',
  noVoice: {
    en: 'This device has no English voice. You can add one in its text-to-speech settings.',
    es: 'This device has no Spanish voice. You can add one in its text-to-speech settings.',
  },
};
