// Facts that CMUdict does not record. The lists are model-labelled, and cover the words that
// form or nearly form a minimal pair on some border.

function parseWordList(text) {
  return new Set(text.trim().split(/\s+/));
}

/** Maps a violation to the words that have it. */
export const WORD_DENYLISTS = {
  // An engine guesses which of two pronunciations is meant.
  heteronym: parseWordList(`
    bass bow close content desert does dove drawer house lead live minute mouth object present
    read record refuse replay row sake sewer sow tear use wind wound
  `),
  // An engine can reduce the vowel of a function word.
  weakForm: parseWordList(`
    a am an and are as at be been but by can could do for from had has have he he's her him his
    just me must my not of or our shall she should so some than that the them then there to us
    was we were would you your
  `),
  // An engine can expand these, as "sat" to "Saturday".
  abbreviation: parseWordList(`
    apt ave dept est feat fig gal gen hon mar max med min mon no rec ref reg rep rev sat sec sun
    wed
  `),
  name: parseWordList(`
    ben bert betty bob bonnie brad brett burke burt claire clark dave dean don fay jack jane jay
    jean jim joan joe john kate kay ken kirk larry lee luke lynn mac marge matt mike nat nick
    peggy pete rick rome ron spain ted tim tom tommy wayne
  `),
  offensive: parseWordList(`
    ass bitch bugger bum butt cock coke crap crotch cum cunt dick erotic fag fart fuck fucked
    fucks hag jerk kike lust pee peed piss pissed porn prick pus rape sex shag shit slag slave
    slut sod spic suck sucker sucks tit turd twat whore
  `),
  // A learner who confuses two vowels, or a voice that merges them, makes these offensive.
  misheardAsOffensive: parseWordList(`
    beach can't caulk cork count deck fax folk folks fork fox pawn peace piece puck reap sheet
    sheets six sleet slit slot teat
  `),
};

/** Both words of a pair name the same thing, so the learner cannot tell which one was meant. */
export const INTERCHANGEABLE_WORDS = [
  ['further', 'farther'],
  ['furthest', 'farthest'],
  ['mum', 'mom'],
  ['mummy', 'mommy'],
  ['yep', 'yup'],
  ['stamp', 'stomp'],
];

/** Words that keep TRAP in UK English although a voiceless fricative follows the vowel. */
export const BATH_EXCEPTIONS = parseWordList('gas hassle mass');
