import axios from 'axios';
import { v4 as uuid } from 'uuid';
import { noteServerDate } from '../store/clock';
import { isOnline, useConnection } from '../store/connection';
import { useDevice } from '../store/device';
import { isCopyCursor } from '../store/replica/paging';
import { endSession, useSession } from '../store/session';
import { keeping, readKept } from './kept';

const TIMEOUT_MS = 15_000;
const UNREACHABLE = {
  code: 'unreachable',
  message: 'Cannot reach the server. Check your connection and try again.',
};

/** Has the server's `code` and `message`, and its `field` or `line` if it named one. */
export class ApiError extends Error {
  constructor({ message, ...details }) {
    super(message);
    Object.assign(this, details);
  }
}

export const isUnreachable = error => error?.code === UNREACHABLE.code;

/** The server said no, as opposed to not answering or failing. */
export const isRefusal = error => error.status >= 400 && error.status < 500;

export const client = axios.create({ timeout: TIMEOUT_MS });

const currentAuthorization = () => `Bearer ${useSession.getState().token}`;

client.interceptors.request.use(config => {
  const { url, adapter = config.adapter } = useDevice.getState().server;
  if (useSession.getState().token)
    config.headers.Authorization ??= currentAuthorization();
  return { ...config, baseURL: `${url}/api`, adapter, sentAt: Date.now() };
});

client.interceptors.response.use(
  ({ data, headers, config }) => {
    useConnection.setState({ isOnline: true });
    noteServerDate(headers.date, config.sentAt);
    return data;
  },
  ({ response, config }) => {
    // An answer without our code is a proxy's or a Wi-Fi portal's.
    useConnection.setState({ isOnline: Boolean(response?.data?.code) });
    if (!isOnline()) throw new ApiError(UNREACHABLE);
    if (
      response.status === 401 &&
      config.headers.Authorization === currentAuthorization()
    )
      endSession();
    throw new ApiError({ ...response.data, status: response.status });
  },
);

const unansweredKeys = new Map();

/** A write that got no answer keeps its key, so that trying again cannot do it twice. */
const write = method => async (url, data) => {
  const request = JSON.stringify([method, url, data]);
  const key = unansweredKeys.get(request) ?? uuid();
  unansweredKeys.delete(request);
  try {
    return await client.request({
      method,
      url,
      data: data ?? {},
      headers: { 'Idempotency-Key': key },
    });
  } catch (error) {
    if (!isRefusal(error)) unansweredKeys.set(request, key);
    throw error;
  }
};

/** Asks the server, or what the phone has kept once the server is known to be out of reach. */
async function get(url, params) {
  try {
    if (isOnline() && !isCopyCursor(params?.cursor))
      return await keeping(url, params, client.get(url, { params }));
  } catch (error) {
    if (!isUnreachable(error)) throw error;
  }
  const kept = await readKept(url, params);
  if (!kept) throw new ApiError(UNREACHABLE);
  return kept;
}

export const api = {
  get,
  post: write('post'),
  put: write('put'),
  patch: write('patch'),
  delete: write('delete'),

  /** Sends a photo from `device.camera` as the multipart field `photo`. */
  upload(url, photo, params) {
    const form = new FormData();
    form.append('photo', photo.file);
    return client.postForm(url, form, { params });
  },
};
