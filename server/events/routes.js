export const eventRoutes = () => [];
