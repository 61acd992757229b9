import { setStringAsync } from 'expo-clipboard';
import type { DeviceClipboard } from './types';

export const clipboard: DeviceClipboard = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error('The clipboard refused the write');
  },
};
