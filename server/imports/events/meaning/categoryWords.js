import { words } from "../../../../domain/wordPatterns.js";

const LETTER =
  "(?:alpha|beta|gamma|delta|epsilon|zeta|eta|theta|iota|kappa|lambda|mu|nu|xi|omicron|pi|rho|sigma|tau|upsilon|phi|chi|psi|omega)";

export const SPORTS = `(?:base|basket|foot|soft|volley|pickle|dodge|kick|hand|racquet|spike)ball, soccer, hockey, lacrosse,
  rugby, tennis, golf, swimming, diving, track (?:and|&) field, cross country, wrestling, gymnastic, rowing, fencing,
  water polo, badminton, cricket, frisbee`;

/** Phrases whose words would point the wrong way. */
export const MISLEADING = words(
  `phi beta kappa, phi kappa phi, phi theta kappa, psi chi, tau beta pi, chi alpha,
  alpha (?:and )?omega, liberal art, state.of.the.art, the art of, arts (?:and|&) science,
  social (?:media|justice|work|science|security|impact), (?:high|academic|job).performance, thin film, reading day,
  meetings? (?:and|&) conference, academic/career`,
  "g",
);

/**
 * For each category, words that settle it (`telling`) and words that only lean towards it (`hinting`).
 * Of categories with equal evidence, the first wins.
 */
export const CATEGORY_WORDS = {
  greek_life: {
    telling: words(
      `greek (?:life|week|council|sing|101), fraternit(?:y|ie), sororit(?:y|ie), panhellenic, interfraternity, ifc, nphc,
      divine nine, bid day, rush (?:week|event|night), (?:spring|fall) rush, ${LETTER} ${LETTER}`,
    ),
    hinting: words("brotherhood, sisterhood, step show, stroll.off, greek"),
  },
  career: {
    telling: words(
      `career, job, internship, r[eé]sum[eé], cover letter, linkedin, employer, employment, recruiter, hiring, networking,
      interview(?:ing)?, headshot, salary, professional development, co-op fair, case comp(?:etition)?`,
    ),
    hinting: words(
      `professional, entrepreneur(?:ship|ial)?, start-?up, founder, business, industry, leadership, pitch, accelerator,
      mentor(?:ing|ship)?, workplace, employee, corporate`,
    ),
  },
  fitness: {
    telling: words(
      `fitness, yoga, pilates, zumba, barre, hiit, workout, exercise, cardio, spin class, tai chi, meditation, mindfulness,
      (?:5|10)k, fun run, (?:run|running|walking) club, group (?:run|ride), hike, hiking, trek, climbing, bouldering,
      paddl(?:e|ing), kayak(?:ing)?, cycling, (?:weight|power)lifting, strength training, self.defense, kickboxing,
      martial art, karate, capoeira, taekwondo, judo, jiu.?jitsu, lap swim, recreation`,
    ),
    hinting: words(
      "wellness, well-?being, mindful, walk, run, bike, biking, adventure, gym, stretch(?:ing)?, nutrition, dietitian, mental health",
    ),
  },
  sports: {
    telling: words(`sport, athletic, intramural, ${SPORTS}, regatta, tailgate, pep rally, scrimmage, esport`),
    hinting: words("tournament, championship, invitational, vs, playoff, game ?day"),
  },
  clubs: {
    telling: words(
      `club, general (?:body|meeting|member), gbm, student org(?:anization)?, (?:involvement|activities|org) fair, call.?out,
      (?:weekly|monthly|chapter|member|mass|interest|exec|e-?board) meeting, student (?:government|senate), group ?business,
      bible stud(?:y|ie), worship, (?:small|large) group, shabbat, toastmaster`,
    ),
    hinting: words(
      `meeting, chapter, society, association, committee, spirituality, ministry, prayer, volunteer(?:ing)?,
      community ?service, service project, fundrais(?:er|ing)`,
    ),
  },
  academic: {
    telling: words(
      `academic, lecture, seminar, colloqui(?:um|a), symposi(?:um|a), conference, webinar, research, thesis, dissertation,
      exam(?:ination)?, finals, midterm, tutoring, study (?:night|session|table|hall|group|hour|abroad|skill), keynote,
      (?:day of|no) classe, registration, grade, deadline, advising, commencement, graduation, scholarship, financial aid,
      fafsa, (?:grad|graduate|law|medical|dental) (?:school|program), transfer, admission, admitted,
      info(?:rmation)? session, hackathon`,
    ),
    hinting: words(
      `workshop, training, talk, panel, speaker, forum, discussion, conversation, debate, class(?:es)?, course, semester, major,
      (?:thoughtful)?learning, education(?:al)?, teaching, faculty, professor, science, study, writing, office hour,
      mba, ai, open house`,
    ),
  },
  arts_music: {
    telling: words(
      `art, artist, artwork, music(?:al)?, concert, recital, orchestra, symphon(?:y|ic), band, choir, choral(?:e)?, chorus, jazz,
      quartet, ensemble, opera, a cappella, theat(?:er|re), ballet, dance (?:company|practice|workshop|showcase|team|class),
      performance, rehearsal, audition, comedy, improv, open mic, poetry, film, cinema, documentary, exhibit(?:ion)?, gallery,
      painting, pottery, ceramic, printmaking, sculpture, photography, (?:figure|life) drawing, creative writing,
      embroidery, crochet, knitting, calligraphy, dj`,
    ),
    hinting: words(
      `dance, dancing, movie, screening, show, museum, craft(?:ing)?, paint, mural, author, fiction, literary, fashion,
      creative, studio, sing(?:ing|er)?, song, piano, guitar, sewing, zine`,
    ),
  },
  social: {
    telling: words(
      `party, mixer, (?:game|movie|casino|trivia) night, board game, trivia, bingo, karaoke, hangout, kickback, picnic, cookout,
      potluck, bonfire, carnival, gala, prom, formal, homecoming, reunion, meet (?:and|&) greet, speed (?:dating|friending),
      scavenger hunt, study break, de-?stress`,
    ),
    hinting: words(
      `social, celebrat(?:e|ion|ing), festival, fest, reception, student life, cultural, meet-?up, game, fun, friend, pop.up,
      breakfast, brunch, dinner, banquet, coffee, market, fair, giveaway`,
    ),
  },
};
