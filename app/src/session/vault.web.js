const KEY = "belltower.session";

export const readVault = async () => sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);

/** Campus computers are shared, so a session ends with its tab unless the student asks to keep it. */
export const writeVault = async (text, { keep }) => (keep ? localStorage : sessionStorage).setItem(KEY, text);

export async function clearVault() {
  sessionStorage.removeItem(KEY);
  localStorage.removeItem(KEY);
}
