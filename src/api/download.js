import { Buffer } from 'buffer';
import { client } from './client';

// A refusal is JSON even where a file was asked for.
function decode(data, headers) {
  const bytes = Buffer.from(data);
  return headers['content-type']?.includes('json')
    ? JSON.parse(bytes.toString())
    : bytes.toString('base64');
}

/** The file at `path`, as base64. */
export const download = (path, params) =>
  client.get(path, {
    params,
    responseType: 'arraybuffer',
    transformResponse: decode,
  });
