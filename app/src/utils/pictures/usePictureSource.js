import { useMemo } from "react";
import { serverUrl } from "../config";
import { bearer, useToken } from "../http/token";

/** An expo-image source for a path on our server or a local file. Only our own /media gets the token. */
export function usePictureSource(path) {
  const token = useToken((current) => (path?.startsWith("/media/") ? current : null));
  return useMemo(() => {
    if (!path) return null;
    const uri = path.startsWith("/") ? serverUrl + path : path;
    return token ? { uri, headers: { Authorization: bearer(token) } } : { uri };
  }, [path, token]);
}
