/** Stands in for `openSocket`. A test plays the server through the sockets that it hands out. */
export function fakeSockets() {
  const opened = [];
  function open() {
    const socket = {
      sent: [],
      send: (text) => socket.sent.push(JSON.parse(text)),
      close: jest.fn(),
      accept: () => socket.onopen(),
      say: (type, data = {}) => socket.onmessage({ data: JSON.stringify({ type, data }) }),
      drop: (code = 1006) => socket.onclose({ code }),
    };
    opened.push(socket);
    return socket;
  }
  return { open, opened, latest: () => opened.at(-1) };
}
