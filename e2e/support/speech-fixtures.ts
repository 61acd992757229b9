import { installFakeSpeechSynthesis } from '@steady/dev/device/browser-speech';
import { test } from './fixtures';
import { startSpeechDispatcher } from './speech-dispatcher';

/** Runs in the page. It records an utterance when the engine reports that it has started. */
function installUtteranceRecorder() {
  const speak = speechSynthesis.speak.bind(speechSynthesis);
  window.startedUtterances = [];
  speechSynthesis.speak = (utterance) => {
    utterance.addEventListener('start', () => {
      const { text, voice } = utterance;
      window.startedUtterances.push({ text, voiceName: voice?.name, languageTag: voice?.lang });
    });
    speak(utterance);
  };
}

export function readUtterances(page) {
  return page.evaluate(() => window.startedUtterances);
}

/** Tests whose Chromium has voices: espeak-ng's where it is installed, and a stand-in's elsewhere. */
export const testWithVoices = test.extend({
  speechDispatcher: async ({}, provide) => {
    const dispatcher = await startSpeechDispatcher();
    await provide(dispatcher);
    await dispatcher?.close();
  },

  openApp: async ({ speechDispatcher, openApp, launchOptions }, provide) => {
    const voiceOptions = speechDispatcher
      ? {
          args: [...launchOptions.args, '--enable-speech-dispatcher'],
          env: { ...process.env, SPEECHD_ADDRESS: speechDispatcher.address },
        }
      : { initScript: installFakeSpeechSynthesis };
    await provide(async (options) => {
      const page = await openApp({ ...options, ...voiceOptions });
      await page.evaluate(installUtteranceRecorder);
      await page.waitForFunction(() => speechSynthesis.getVoices().length > 0);
      return page;
    });
  },
});
