import { expect, test } from 'vitest';
import { runCommand } from '../support/deployment';

// V8 stops optimizing regular expressions once a process has compiled many of them.
test('the largest image is valid with unoptimized regular expressions', async () => {
  const script = `
    import { imageDataUriSchema, MAX_IMAGE_BYTES } from '@steady/domain/images/image-data';
    const payload = Buffer.alloc(MAX_IMAGE_BYTES).toString('base64');
    console.log(String(imageDataUriSchema.safeParse('data:image/png;base64,' + payload).success));`;
  const flags = ['--no-regexp-optimization', '--import=tsx', '--input-type=module'];

  expect(await runCommand(process.execPath, flags, { input: script })).toBe('true\n');
});
