import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const MODULE_CONFIGURATION_PATH = '/etc/speech-dispatcher/modules/espeak-ng.conf';
const CONFIGURATION = `
AudioOutputMethod "alsa"
AudioALSADevice "null"
AddModule "espeak-ng" "sd_espeak-ng" "${MODULE_CONFIGURATION_PATH}"
DefaultModule espeak-ng
`;

/** Starts a private speech-dispatcher with espeak-ng and no sound. Null if they are not installed. */
export async function startSpeechDispatcher() {
  const isInstalled =
    existsSync(MODULE_CONFIGURATION_PATH) && !spawnSync('speech-dispatcher', ['--version']).error;
  if (!isInstalled) return null;

  const directory = mkdtempSync(join(tmpdir(), 'steady-speech-'));
  const socketPath = join(directory, 'socket');
  writeFileSync(join(directory, 'speechd.conf'), CONFIGURATION);
  const options = [
    '--run-single',
    '--timeout=0',
    '--log-level=5',
    '--communication-method=unix_socket',
    `--socket-path=${socketPath}`,
    `--config-dir=${directory}`,
    `--log-dir=${directory}`,
    `--pid-file=${join(directory, 'pid')}`,
  ];
  const dispatcher = spawn('speech-dispatcher', options, { stdio: 'ignore' });
  const exit = once(dispatcher, 'exit');
  await expect.poll(() => existsSync(socketPath)).toBe(true);

  return {
    address: `unix_socket:${socketPath}`,

    /** The voice that was selected when the engine last received `text`, from its own log. */
    findVoiceName(text) {
      const log = readFileSync(join(directory, 'speech-dispatcher.log'), 'utf8');
      const earlierLog = log.slice(0, Math.max(log.lastIndexOf(text), 0));
      return [...earlierLog.matchAll(/SET self SYNTHESIS_VOICE ([^\r\n]+)/gi)].at(-1)?.[1];
    },

    async close() {
      dispatcher.kill();
      await exit;
      rmSync(directory, { recursive: true });
    },
  };
}
