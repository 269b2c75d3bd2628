/** Stands in for the platform's WebSocket. It stays connecting until a test plays the server's part. */
export class FakeSocket {
  static OPEN = 1;
  static opened = [];
  sent = [];
  closed = false;

  constructor(url) {
    this.url = url;
    FakeSocket.opened.push(this);
  }

  send(text) {
    this.sent.push(JSON.parse(text));
  }

  close() {
    this.closed = true;
  }

  deliver(frame) {
    this.readyState = FakeSocket.OPEN;
    this.onmessage?.({ data: JSON.stringify(frame) });
  }
}
