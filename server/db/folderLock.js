// One process owns a data folder: the one that listens on its lock socket. The kernel closes that socket
// when its owner dies, so a dead owner is told from a live one at once. Other processes use the same
// socket to ask the owner for a turn on the database's single backend.
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import lockfile from "proper-lockfile";

const lockSocket = (socketDir) => join(socketDir, "owner");

async function hasOwner(socketDir) {
  const socket = connect(lockSocket(socketDir));
  try {
    await once(socket, "connect");
    return true;
  } catch (error) {
    if (error.code === "ENOENT" || error.code === "ECONNREFUSED") return false;
    throw error;
  } finally {
    socket.destroy();
  }
}

async function giveTurn(socket, holdBackend) {
  const turnOver = new Promise((resolve) => socket.on("close", resolve));
  socket.on("error", () => socket.destroy()).resume();
  try {
    const { release } = await holdBackend();
    socket.write("go");
    await turnOver;
    release();
  } catch {
    socket.destroy();
  }
}

/** Resolves to a function that gives the folder up, or to null where a live process owns it. */
export async function claimFolder(socketDir, holdBackend) {
  // Without this guard, two processes could both find the owner dead and both replace its socket.
  const endGuard = await lockfile.lock(socketDir, {
    stale: 5000,
    retries: { retries: 80, factor: 1, minTimeout: 100 },
  });
  try {
    if (await hasOwner(socketDir)) return null;
    await rm(lockSocket(socketDir), { force: true });
    const server = createServer((socket) => giveTurn(socket, holdBackend)).listen(lockSocket(socketDir));
    await once(server, "listening");
    return () => server.close();
  } finally {
    await endGuard();
  }
}

/** Waits until the owner stands back. Resolves to a function that ends the turn. */
export function takeTurn(socketDir) {
  return new Promise((resolve, reject) => {
    const socket = connect(lockSocket(socketDir));
    socket.once("data", () => resolve(() => socket.destroy()));
    socket.on("error", reject);
    socket.on("close", () => reject(new Error("the process that owns the data folder has stopped")));
  });
}
