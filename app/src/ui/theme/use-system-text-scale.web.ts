import { useState } from 'react';

const DEFAULT_FONT_SIZE = 16;

function readBrowserTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}

/** The browser's font size setting at launch. react-native-web always reports a `fontScale` of 1. */
export function useSystemTextScale(): number {
  const [textScale] = useState(readBrowserTextScale);
  return textScale;
}
