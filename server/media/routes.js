export const mediaRoutes = () => [];
