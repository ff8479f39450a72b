// A look-up takes up to three calls, and the app waits 15 seconds.
const TIMEOUT_MS = 4500;

/** Answers the body, or null for a status in `unknownIf`. Any other failure throws. */
export async function askAppStore(url, { bearer, unknownIf = [], ...request }) {
  const response = await fetch(url, {
    ...request,
    headers: bearer && { authorization: `Bearer ${bearer}` },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  if (unknownIf.includes(response.status)) return null;
  if (!response.ok)
    throw new Error(`${new URL(url).host} answered ${response.status}`);
  return JSON.parse(text || '{}');
}
