/** Replaces `network.openSocket`, and lets a test play the server's side of each socket. */
export function createFakeSockets() {
  const sockets = [];
  return {
    openSocket: jest.fn(() => {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    }),
    getLatest: () => sockets.at(-1),
    emitEvent: event => sockets.at(-1).onmessage({ data: JSON.stringify(event) }),
    emitClose: (code = 1006) => sockets.at(-1).onclose({ code }),
  };
}
