export const seedListings = async () => [];
