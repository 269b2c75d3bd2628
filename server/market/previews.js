export const marketPreviews = () => [];
