const KEYWORDS = [
  [
    "movie",
    /\b(movies?|films?|cinema|documentary|(?<!health |pressure |vision |hearing )screenings?|watch party|anime)\b/i,
  ],
  [
    "fitness",
    /\b(yoga|pilates|zumba|barre|workouts?|fitness|5k|hikes?|hiking|climbing|meditation|cycling|run club)\b/i,
  ],
  [
    "talk",
    /\b(lectures?|seminars?|colloqui\w+|talks?|panel|symposium|keynote|webinar|conference|summit|debate|(?<!self.)defense|info(rmation)? (session|night))\b/i,
  ],
  [
    "show",
    /\b(concerts?|recitals?|orchestra|choir|jazz|musical|opera|theat(er|re)|comedy|improv|open mic|karaoke|ballet|a cappella|(talent|step|stroll|fashion|drag|magic) show|lip sync|disco)\b/i,
  ],
  [
    "game",
    /\b((basket|base|foot|soft|volley|pickle|dodge)ball|soccer|hockey|lacrosse|tennis|rugby|intramurals?|tailgate)\b/i,
  ],
  [
    "food",
    /\b(pizza|breakfast|brunch|lunch(eon)?|dinner|food|snacks|bbq|cookout|cooking|potluck|picnic|ice cream|coffee|tea|boba|donuts|bagels|tacos?|pancakes?|cookies)\b/i,
  ],
];

const BY_CATEGORY = {
  sports: "game",
  fitness: "fitness",
  academic: "talk",
  career: "talk",
  arts_music: "show",
  free_food: "food",
};

const OPENING_LENGTH = 200;

const byKeyword = (text) => KEYWORDS.find(([, words]) => words.test(text))?.[0];

/** Which kind of bundled picture suits an event: by its title, then its category, then how its description opens. */
export function pictureType({ title, description, category }) {
  // A game stays a game, whatever its opponent or sponsor is called.
  if (category === "sports") return BY_CATEGORY.sports;
  return (
    byKeyword(title) ?? BY_CATEGORY[category] ?? byKeyword((description ?? "").slice(0, OPENING_LENGTH)) ?? "default"
  );
}
