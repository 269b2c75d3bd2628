import { WebSocket } from "ws";
import { CLOSE_CODES } from "../../domain/chat.js";
import { sendFrameSchema } from "../../domain/schemas/chat.js";
import { clientId } from "../../domain/schemas/fields.js";
import { SECOND } from "../../domain/time.js";
import { toRefusal } from "../http/failures.js";
import { parseInput, signInRequired } from "../http/refusals.js";
import { readFrame } from "./frames.js";

export const AUTH_DEADLINE_MS = 10 * SECOND;
const FREE_PING_MS = 20 * SECOND;
const MAX_UNSENT_BYTES = 1024 * 1024;
const MAX_REFUSALS_IN_A_ROW = 300;

/** One client's socket. Its frames are answered one at a time, so its messages keep their order. */
export class Connection {
  #socket;
  #context;
  #token;
  #userId;
  #watchesThreads = false;
  #authDeadline;
  #work = Promise.resolve();
  #waitingFrames = 0;
  #refusalsInARow = 0;
  #hasPulse = true;
  #nextFreePing = 0;

  constructor(socket, context) {
    this.#socket = socket;
    this.#context = context;
    this.#authDeadline = setTimeout(() => socket.close(CLOSE_CODES.authTimeout), AUTH_DEADLINE_MS);
    socket.on("message", (bytes, isBinary) => this.#queue(bytes, isBinary));
    socket.on("ping", () => this.#dropIfNotReading());
    socket.on("pong", () => (this.#hasPulse = true));
    socket.on("close", () => clearTimeout(this.#authDeadline));
    // By now ws has closed the socket with the code for the client's fault.
    socket.on("error", () => {});
  }

  send(frame) {
    if (frame.type === "thread:changed" && !this.#watchesThreads) return;
    this.#dropIfNotReading();
    if (this.#isOpen) this.#socket.send(JSON.stringify(frame));
  }

  /** Says why, and closes. */
  turnAway(error, frame) {
    const { status } = this.#report(error, frame);
    this.#socket.close(status === 401 ? CLOSE_CODES.signedOut : CLOSE_CODES.tryLater);
  }

  /** Messages or a sign-out may have gone unheard, so the session is read again and the client told to fetch. */
  resubscribe() {
    this.#identify().then(
      () => this.send({ type: "ready" }),
      (error) => this.turnAway(error),
    );
  }

  checkPulse() {
    if (this.#hasPulse) this.#socket.ping();
    else this.#socket.terminate();
    this.#hasPulse = false;
  }

  async finish() {
    await this.#work;
    this.#socket.close(CLOSE_CODES.goingAway);
  }

  get #isOpen() {
    return this.#socket.readyState === WebSocket.OPEN;
  }

  // Such a client loses nothing: it catches up when it reconnects.
  #dropIfNotReading() {
    if (this.#socket.bufferedAmount > MAX_UNSENT_BYTES) this.#socket.terminate();
  }

  // Reading stops while frames wait, so that a flood backs up on the client and not in this process.
  #queue(bytes, isBinary) {
    if (!this.#isOpen) return;
    if (++this.#waitingFrames > 1) this.#socket.pause();
    this.#work = this.#work.then(async () => {
      if (this.#refusalsInARow < MAX_REFUSALS_IN_A_ROW) await this.#answer(readFrame(bytes, isBinary));
      if (--this.#waitingFrames === 0) this.#socket.resume();
    });
  }

  async #answer({ frame, fault }) {
    try {
      await (this.#userId ? this.#takeMessage(frame, fault) : this.#signIn(frame, fault));
      this.#refusalsInARow = 0;
    } catch (error) {
      if (!this.#userId || error.status === 401) this.turnAway(error, frame);
      else this.#report(error, frame);
      if (++this.#refusalsInARow === MAX_REFUSALS_IN_A_ROW) this.#socket.close(CLOSE_CODES.abuse);
    }
  }

  async #signIn(frame, fault) {
    if (!this.#isOpen) return;
    if (fault) throw fault;
    if (frame.type !== "auth" || typeof frame.token !== "string") throw signInRequired();
    this.#token = frame.token;
    this.#watchesThreads = frame.watchThreads === true;
    const viewer = await this.#identify();
    if (!this.#isOpen) return;

    const { switchboard } = this.#context;
    switchboard.join(viewer, this);
    this.#socket.on("close", () => switchboard.leave(viewer, this));
    this.#userId = viewer.id;
    clearTimeout(this.#authDeadline);
    this.send({ type: "ready" });
  }

  async #takeMessage(frame, fault) {
    if (frame?.type === "ping") return this.#answerPing();
    await this.#context.countFrame(this.#userId);
    if (fault) throw fault;

    const draft = parseInput(sendFrameSchema, frame);
    const original = await this.#context.sendMessage(await this.#identify(), draft);
    if (original) this.send({ type: "message:new", ...original });
  }

  // Browsers hide the protocol's own pings, so an app sends this frame to find out whether its link is dead.
  // An occasional one is not counted, so that idle sockets cost the database nothing.
  async #answerPing() {
    if (performance.now() < this.#nextFreePing) await this.#context.countFrame(this.#userId);
    this.#nextFreePing = performance.now() + FREE_PING_MS;
    this.send({ type: "pong" });
  }

  async #identify() {
    const viewer = await this.#context.identify(this.#token);
    if (!viewer) throw signInRequired();
    return viewer;
  }

  #report(error, frame) {
    const refusal = toRefusal(error, this.#context.log);
    this.send({ type: "message:error", clientId: clientId.safeParse(frame?.clientId).data ?? null, error: refusal });
    return refusal;
  }
}
