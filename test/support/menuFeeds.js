// Invented menus in each vendor's shape.

const icon = (behavior) => (name) => ({ name: `Our ${name}`, synced_name: name, behavior });

const nutrisliceFood = (name, nutrition, allergens, diets) => ({
  food: {
    name,
    ingredients: nutrition ? "Lentils, <b>butter</b>" : "",
    rounded_nutrition_info: nutrition ?? { calories: null, g_protein: null },
    aggregated_data: { calories: 0 },
    serving_size_info: { serving_size_amount: "6", serving_size_unit: "oz" },
    icons: { food_icons: [...allergens.map(icon(1)), ...diets.map(icon(2))] },
  },
});

export const nutrisliceWeek = (dates) => ({
  days: dates.map((date) => ({
    date,
    menu_items: [
      { text: "Hearth", is_section_title: true, food: null },
      nutrisliceFood(
        "Lentil Loaf",
        { calories: 310, g_protein: 18, g_carbs: 40, g_fat: 8, mg_sodium: 480 },
        ["Milk"],
        ["Vegan"],
      ),
      { text: "served with", is_section_title: false, food: null },
      nutrisliceFood("Chef's Surprise", null, [], []),
    ],
  })),
});

export const dineOnCampusPeriod = (date, period, periods = [period]) => ({
  closed: false,
  periods,
  menu: {
    date,
    periods: {
      ...period,
      categories: [
        {
          name: "Griddle",
          items: [
            {
              name: "roasted parsnips ",
              portion: "1/2 cup",
              nutrients: [
                { name: "Calories", value: "90", value_numeric: "90" },
                { name: "Calories From Fat", value: "45", value_numeric: "45" },
                { name: "Protein (g)", value: "less than 1 gram", value_numeric: "1" },
                { name: "Saturated Fat + Trans Fat (g)", value: "2", value_numeric: "2" },
                { name: "Total Fat (g)", value: "5+", value_numeric: "5+" },
                { name: "Total Carbohydrates (g)", value: "-", value_numeric: "-" },
                { name: "Vitamin D (IU)", value: "80", value_numeric: "80" },
              ],
              filters: [
                { type: "allergen", name: "Gluten*" },
                { type: "allergen", name: "Garlic" },
                { type: "label", name: "Avoiding Gluten" },
              ],
            },
          ],
        },
      ],
    },
  },
});

export const sodexoDay = () => [
  {
    name: "BRUNCH",
    groups: [
      { name: null, items: [{ formalName: "Have A Great Day!", calories: "", allergens: [] }] },
      {
        name: null,
        items: [
          {
            formalName: "BBQ TEMPEH WITH CASHEWS",
            calories: "280",
            caloriesFromFat: "120",
            protein: "21g",
            fat: "13g",
            carbohydrates: "",
            dietaryFiber: "6g",
            allergens: [{ name: "Soybean" }, { name: "Treenuts" }],
            isVegan: true,
            isMindful: true,
          },
        ],
      },
    ],
  },
];

const CAMPUSDISH_PERIODS = [
  {
    PeriodId: "1",
    Name: "Lunch",
    UtcMealPeriodStartTime: "2027-01-11 16:00:00Z",
    UtcMealPeriodEndTime: "2027-01-11 19:00:00Z",
  },
  { PeriodId: "2", Name: "Latenight" },
];

export const campusDishClosed = (date) => ({ Date: date, Menu: { MenuPeriods: [], MenuProducts: [] } });

export const campusDishPeriod = (date, periodId) => ({
  Date: date,
  SelectedPeriodId: periodId,
  Menu: {
    MenuPeriods: CAMPUSDISH_PERIODS,
    MenuStations: [{ StationId: "7", Name: "Deli" }],
    MenuProducts: [
      {
        MarketingName: "Wild Rice ( 1/2 cup)",
        ServingSize: "1",
        ServingUnit: "/2 cup",
        Calories: "140",
        NutritionalTree: [
          { Name: "Protein", Value: "5", Unit: "g" },
          { Name: "Total Fat", Value: "1", Unit: "g", SubList: [{ Name: "Trans Fat", Value: "0", Unit: "g" }] },
        ],
        ContainsWheat: false,
        ContainsTreeNuts: false,
        AllergenStatement: "<BR><B>Contains: </B>",
        DietaryInformation: [{ Name: "Made Without Gluten" }],
      },
      { MarketingName: "Rye Toast", ContainsWheat: null, ContainsTreeNuts: null },
      {
        MarketingName: "Romesco",
        Categories: [{ DisplayName: "Condiments" }],
        ContainsWheat: null,
        ContainsTreeNuts: true,
        AllergenStatement: "<B>Contains: </B>Tree Nuts, Sesame",
      },
    ].map((Product) => ({ StationId: "7", Product })),
  },
});
