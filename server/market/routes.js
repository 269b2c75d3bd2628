export const marketRoutes = () => [];
