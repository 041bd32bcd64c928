/** Each runs in the page before the app, and notes in `window` what the browser gives it. */

export function watchConnections() {
  window.connections = [];
  const open = indexedDB.open.bind(indexedDB);
  indexedDB.open = (...args) => {
    const request = open(...args);
    request.addEventListener('success', () => window.connections.push(request.result));
    return request;
  };
}

export function watchTones() {
  window.tones = 0;
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (...args) {
    if (this.context.state === 'running') window.tones += 1;
    return start.apply(this, args);
  };
}
