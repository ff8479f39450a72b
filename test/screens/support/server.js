import { AxiosError } from 'axios';
import { Refusal, found, signedOut } from '../../../server/http/refusals';
import { createRecords, routes } from './routes';

const UUID = /[\da-f-]{36}/;

/**
 * The API in memory, as an axios adapter. Tests set its `switches`:
 *
 * delayMs        every answer takes this long
 * isUnreachable  nothing answers
 * isFailing      every call gets a 500
 * refusal        every write gets this Refusal
 */
export function createServer({ role = 'hq' } = {}) {
  const records = createRecords(role);
  const switches = { delayMs: 0 };

  function answer({ method, url, headers, data }) {
    if (switches.isFailing)
      throw new Refusal(500, 'server_error', 'The server ran into a problem.');
    if (
      !url.startsWith('/auth/') &&
      headers.Authorization !== `Bearer ${records.token}`
    )
      throw signedOut();
    if (switches.refusal && method !== 'get') throw switches.refusal;

    const route = routes[`${method.toUpperCase()} ${url.replace(UUID, ':id')}`];
    return found(route, 'address')(records, {
      id: UUID.exec(url)?.[0],
      body: data && JSON.parse(data),
    });
  }

  async function adapter(config) {
    await new Promise(resolve => setTimeout(resolve, switches.delayMs));
    if (switches.isUnreachable)
      throw new AxiosError('Unreachable', AxiosError.ERR_NETWORK, config);
    try {
      return { status: 200, config, data: JSON.stringify(answer(config)) };
    } catch (error) {
      if (!(error instanceof Refusal)) console.error(error);
      const { status, code, message, place } = error;
      throw new AxiosError(message, code, config, null, {
        status,
        data: { code, message, ...place },
      });
    }
  }

  return { records, switches, adapter };
}
