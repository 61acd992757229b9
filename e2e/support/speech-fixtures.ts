import { installFakeSpeechSynthesis } from '@steady/dev/device/browser-speech';
import { test as base } from './fixtures';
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
export const test = base.extend({
  speechDispatcher: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const dispatcher = await startSpeechDispatcher();
      await provide(dispatcher);
      await dispatcher?.close();
    },
    { scope: 'worker' },
  ],

  launchOptions: async ({ launchOptions, speechDispatcher }, provide) => {
    const overrides = speechDispatcher && {
      args: [...launchOptions.args, '--enable-speech-dispatcher'],
      env: { ...process.env, SPEECHD_ADDRESS: speechDispatcher.address },
    };
    await provide({ ...launchOptions, ...overrides });
  },

  openApp: async ({ openApp, speechDispatcher }, provide) => {
    await provide(async (options) => {
      const initScript = speechDispatcher ? undefined : installFakeSpeechSynthesis;
      const page = await openApp({ ...options, initScript });
      await page.evaluate(installUtteranceRecorder);
      await page.waitForFunction(() => speechSynthesis.getVoices().length > 0);
      return page;
    });
  },
});
