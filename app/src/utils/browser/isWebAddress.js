export const isWebAddress = (url) => /^https?:\/\//i.test(url);
