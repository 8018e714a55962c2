/** NetInfo's web build misses these events in browsers that have the Network Information API. */
export function onNetworkChange(listener: () => void): () => void {
  const stop = new AbortController();
  for (const type of ['online', 'offline']) window.addEventListener(type, listener, { signal: stop.signal });
  return () => stop.abort();
}
