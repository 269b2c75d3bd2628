import { CLOSE_CODES } from "../../../../domain/chat";
import { SECOND } from "../../../../domain/time";
import { openSocket } from "./api";

const FIRST_RETRY_MS = SECOND;
const SLOWEST_RETRY_MS = 30 * SECOND;
const QUIET_MS = 45 * SECOND;
const ANSWER_MS = 10 * SECOND;

/**
 * Keeps one signed-in socket open from the first `check()` until `stop()`, reconnecting with back-off.
 * `onFrame` hears a "ready" frame each time that delivery starts anew.
 */
export function createLink(token, { onFrame, onSignedOut }) {
  let socket = null;
  let ready = false;
  let failures = 0;
  let timer;

  // There is always one next step: try again, probe a quiet socket, or give up on a silent one.
  function schedule(step, delay) {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function stop() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
    ready = false;
  }

  function retry() {
    stop();
    // The random share keeps a whole campus from returning in the same instant after a restart.
    schedule(connect, Math.min(FIRST_RETRY_MS * 2 ** failures++, SLOWEST_RETRY_MS) * (0.5 + Math.random() / 2));
  }

  function hear({ data }) {
    const frame = JSON.parse(data);
    if (frame.type === "ready") [ready, failures] = [true, 0];
    schedule(check, QUIET_MS);
    onFrame(frame);
  }

  function connect() {
    schedule(retry, ANSWER_MS);
    socket = openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token, watchThreads: true }));
    socket.onmessage = hear;
    socket.onclose = ({ code }) => {
      retry();
      if (code === CLOSE_CODES.signedOut) onSignedOut();
    };
  }

  /** Until the socket is ready a frame is dropped, but cuts the back-off short. */
  function send(frame) {
    if (!socket) connect();
    if (!ready) return;
    // The server answers every frame, so silence means a dead link.
    schedule(retry, ANSWER_MS);
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  }

  /** Connects now, or makes sure that the open socket still works. */
  function check() {
    send({ type: "ping" });
  }

  return { send, check, stop };
}
