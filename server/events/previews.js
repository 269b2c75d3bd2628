export const eventPreviews = () => [];
