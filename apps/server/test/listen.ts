import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { onTestFinished } from 'vitest';

/** Reads server-sent events until the test ends. */
export async function listen<Data>(url: string, token: string) {
  const sent = get(url, { headers: { authorization: `Bearer ${token}` }, agent: false });
  const [response] = (await once(sent, 'response')) as [IncomingMessage];
  const leave = () => void response.destroy();
  onTestFinished(leave);
  let text = '';
  response.setEncoding('utf8').on('data', (chunk: string) => (text += chunk));
  return {
    status: response.statusCode,
    type: response.headers['content-type'],
    text: () => text,
    heard: (): Data[] =>
      Array.from(text.matchAll(/^data: (.*)\n\n/gm), ([, data]) => JSON.parse(data!)),
    ended: new Promise<void>((resolve) => response.once('close', resolve)),
    leave,
  };
}
