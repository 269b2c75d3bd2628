export const EVENT_CATEGORY_LABELS = {
  social: "Social",
  sports: "Sports",
  free_food: "Free Food",
  clubs: "Clubs",
  career: "Career",
  greek_life: "Greek Life",
  fitness: "Fitness",
  academic: "Academic",
  arts_music: "Arts & Music",
};

export const EVENT_CATEGORIES = Object.keys(EVENT_CATEGORY_LABELS);

export const PICTURE_TYPES = ["game", "movie", "talk", "show", "food", "fitness", "default"];
