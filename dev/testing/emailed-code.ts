import type { TestServer } from './test-server';

/** The code in the latest email to `address`, as it is written there. */
export async function readEmailedCode(server: TestServer, address: string): Promise<string> {
  await server.drainJobs();
  const mail = server.mailbox.messages.findLast(({ to }) => to === address);
  const [code] = /\d{4} \d{4}/.exec(mail?.text ?? '') ?? [];
  if (!code) throw new Error(`No email with a code was sent to ${address}`);
  return code;
}
