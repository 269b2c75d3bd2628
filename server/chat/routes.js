export const chatRoutes = () => [];
