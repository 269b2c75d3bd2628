export const diningRoutes = () => [];
