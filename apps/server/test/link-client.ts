import { refusalIn } from '@pickup/core/contract/endpoint';
import type { LinkView } from '@pickup/core/contract/link-view';
import type { Notice } from '@pickup/core/contract/notice';
import ky from 'ky';
import { linkFor } from '../src/access/guardian-link.ts';
import type { TestServer } from './server.ts';

/** Calls what the guardian's page calls. A refusal throws its `ApiError`. */
export function linkClient(link: string) {
  const [page, token] = link.split('#') as [string, string];
  async function ask(path: string, json?: unknown) {
    const response = await ky(`${page}/${path}`, {
      method: json === undefined ? 'GET' : 'PUT',
      headers: { authorization: `Bearer ${token}` },
      json,
      retry: 0,
      throwHttpErrors: false,
    });
    const body = await response.json<LinkView>();
    if (!response.ok) throw refusalIn(body)!;
    return body;
  }
  return { page, token, ask, view: () => ask('view') };
}

/** The link of the boarding notice, among these, that went to this guardian. */
export function linkAmong(server: TestServer, notices: Notice[], { phone }: { phone: string }) {
  const notice = notices.find(({ type, recipient }) => type === 'boarding' && recipient === phone)!;
  return { notice, ...linkClient(linkFor(server.services, notice.id)) };
}
