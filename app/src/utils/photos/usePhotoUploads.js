import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { PHOTO_MAX_BYTES, PHOTO_TOO_LARGE, PHOTO_UNREADABLE, thumbnailPath } from "../../../../domain/photos";
import { ensureOnline, useOnline } from "../connectivity";
import { uploadPhoto } from "./api";
import { pickPhotos } from "./pickPhotos";
import { shrinkPhoto } from "./shrinkPhoto";

const CUT_OFF = "The connection dropped during an upload.";

const keysOf = (photos) => photos.flatMap((photo) => photo.key ?? []);
const fromKey = (key) => ({ id: key, key, uri: thumbnailPath(key) });

export const isUploading = (photo) => !photo.key && !photo.failure;

/**
 * A form's photos, each `{ id, uri?, key?, progress?, failure? }`. `keys` and `onChange` hold those that the server
 * has, in order. `problem` says why a chosen file was left out, and `denied` that photo access is off.
 */
export function usePhotoUploads({ keys, max, onChange }) {
  const [photos, setPhotos] = useState(() => keys.map(fromKey));
  const [{ problem, denied }, setOutcome] = useState({});
  // Uploads end between renders, and each must build on the one before.
  const latest = useRef({ photos, onChange, lastId: 0 });

  useLayoutEffect(() => {
    latest.current.onChange = onChange;
  });

  // The form has put in other keys: a restored draft, or a fresh start.
  const givenKeys = JSON.stringify(keys);
  useLayoutEffect(() => {
    if (givenKeys === JSON.stringify(keysOf(latest.current.photos))) return;
    latest.current.photos = JSON.parse(givenKeys).map(fromKey);
    setPhotos(latest.current.photos);
  }, [givenKeys]);

  // A form that has closed sends nothing more.
  useLayoutEffect(() => {
    const field = latest.current;
    return () => {
      for (const photo of field.photos) photo.transfer?.abort();
      field.photos = [];
    };
  }, []);

  function change(edit) {
    const before = latest.current.photos;
    const after = edit(before);
    latest.current.photos = after;
    setPhotos(after);
    if (String(keysOf(before)) !== String(keysOf(after))) latest.current.onChange(keysOf(after));
  }

  const find = (id) => latest.current.photos.find((photo) => photo.id === id);
  const amend = (id, news) => change((all) => all.map((photo) => (photo.id === id ? { ...photo, ...news } : photo)));

  function remove(id, reason) {
    find(id)?.transfer?.abort();
    change((all) => all.filter((photo) => photo.id !== id));
    setOutcome({ problem: reason });
  }

  async function upload(id) {
    if (!find(id)) return;
    const transfer = new AbortController();
    amend(id, { transfer, progress: 0, failure: null });
    try {
      const onProgress = (progress) => amend(id, { progress });
      amend(id, await uploadPhoto(find(id).file, { signal: transfer.signal, onProgress }));
    } catch (error) {
      // Sending a refused file again would not help.
      if (error.fields?.file) remove(id, error.message);
      else amend(id, { failure: error.code === "offline" ? CUT_OFF : error.message });
    }
  }

  useEffect(() =>
    useOnline.subscribe((online) => {
      for (const { id, failure } of latest.current.photos) if (online && failure) upload(id);
    }),
  );

  async function take(assets) {
    const room = max - latest.current.photos.length;
    // A browser's file dialog has no limit of its own.
    if (assets.length > room) setOutcome({ problem: `You can add up to ${max} photos, so the rest were left out.` });
    const taken = assets.slice(0, room).map((asset) => ({ asset, id: (latest.current.lastId += 1) }));
    change((all) => [...all, ...taken.map(({ id }) => ({ id }))]);

    // One at a time, since a decoded camera photo takes some 50 MB.
    for (const { id, asset } of taken) {
      try {
        amend(id, await shrinkPhoto(asset));
        upload(id);
      } catch {
        remove(id, asset.fileSize > PHOTO_MAX_BYTES ? PHOTO_TOO_LARGE : PHOTO_UNREADABLE);
      }
    }
  }

  async function add() {
    if (!ensureOnline()) return;
    try {
      const assets = await pickPhotos(max - photos.length);
      setOutcome({ denied: !assets });
      if (assets) await take(assets);
    } catch {
      setOutcome({ problem: PHOTO_UNREADABLE });
    }
  }

  const moveEarlier = (index) =>
    change((all) => [...all.slice(0, index - 1), all[index], all[index - 1], ...all.slice(index + 1)]);

  return { photos, problem, denied, add, remove, moveEarlier, retry: upload };
}
