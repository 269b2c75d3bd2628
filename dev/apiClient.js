import assert from "node:assert/strict";

/** Calls the API as one person, or as a guest without a token. Every call resolves to `{ status, headers, body }`. */
export function apiClient(url, token) {
  async function call(method, path, content, headers = {}) {
    const asJson = content !== undefined && !(content instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: asJson ? JSON.stringify(content) : content,
      headers: {
        ...(asJson && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  }

  return {
    call,
    get: (path, headers) => call("GET", path, undefined, headers),
    post: (path, content) => call("POST", path, content),
    put: (path, content) => call("PUT", path, content),
    patch: (path, content) => call("PATCH", path, content),
    delete: (path) => call("DELETE", path),
    upload(bytes, name = "photo.jpg") {
      const form = new FormData();
      form.set("file", new Blob([bytes], { type: "image/jpeg" }), name);
      return call("POST", "/media", form);
    },
  };
}

/** The body of a call that must succeed. */
export async function accepted(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${body.error?.message}`);
  return body;
}
