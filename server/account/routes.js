export const accountRoutes = () => [];
