const RECONNECT_DELAY = 3000;

/**
 * The device's socket, on the venue's real feed and its real rule for who may listen. It connects
 * when the phone's network lets `/socket.io` through. While `phone.hears()` is false it is silently
 * dead: pushes are lost, and nobody is told.
 */
export function createFakeSocket(phone, venue, run, room) {
  const { time } = venue;
  let closed = false;
  let connection = null;
  let cancelRetry = () => {};

  const isUp = () => run.alive && !closed && phone.radio && phone.hears();
  const join = () => connection.join({ ...room, seen: room.seenCursors().join() });

  function onPush(push) {
    if (!isUp()) return;
    phone.onHeard?.({ url: '/socket.io', status: 200, data: JSON.stringify(push) });
    room.onChanges(push);
  }

  function retry() {
    connection = null;
    if (run.alive && !closed) cancelRetry = time.after(RECONNECT_DELAY, connect);
  }

  async function connect() {
    if (!isUp() || phone.network({ url: '/socket.io', server: room.server, at: time.now() })) {
      return retry();
    }
    connection = venue.connect({ onPush, onDrop: retry });
    await join();
    if (isUp()) room.onConnect();
  }

  connect();
  return {
    join: () => void (connection && isUp() && join()),
    close() {
      closed = true;
      cancelRetry();
      connection?.close();
    },
  };
}
