/** A menu item with known numbers and no allergens, unless `fields` say otherwise. */
export const dish = (name, kcal, proteinG, fields) => ({
  name,
  station: "Kitchen",
  kcal,
  proteinG,
  carbsG: 10,
  fatG: 5,
  nutrition: {},
  allergens: [],
  ingredients: "Salt",
  tags: [],
  ...fields,
});

export const namesOf = (dishes) => dishes.map(({ name }) => name);
