// These functions run inside a test's page, so each must be self-contained.

/** Stands in for the speech engine of a Chromium that has no voices. */
export function installFakeSpeechSynthesis(): void {
  const voices = ['en-GB', 'en-US', 'es-ES', 'es-MX'].map((lang) => ({
    lang,
    name: lang,
    voiceURI: lang,
    localService: true,
  }));
  Object.assign(window, { SpeechSynthesisUtterance: EventTarget });
  Object.assign(speechSynthesis, {
    getVoices: () => voices,
    speak(utterance: EventTarget & { onstart: () => void; onend: () => void }) {
      utterance.dispatchEvent(new Event('start'));
      utterance.onstart();
      setTimeout(utterance.onend, 100);
    },
  });
}

/** Stands in for Chromium's recognizer, which needs Google's servers. It hears `test-speech` events. */
export function installFakeSpeechRecognition(): void {
  class FakeSpeechRecognition extends EventTarget {
    handleEvent({ detail: transcript }: CustomEvent<string>): void {
      const result = Object.assign([{ transcript, confidence: 1 }], { isFinal: true });
      this.dispatchEvent(Object.assign(new Event('result'), { resultIndex: 0, results: [result] }));
    }

    start(): void {
      window.addEventListener('test-speech', this);
    }

    stop(): void {
      window.removeEventListener('test-speech', this);
      setTimeout(() => this.dispatchEvent(new Event('end')), 0);
    }

    abort(): void {
      this.stop();
    }
  }
  Object.assign(window, { webkitSpeechRecognition: FakeSpeechRecognition });
}
