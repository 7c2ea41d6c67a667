export type TextPair = readonly [string, string];

function parsePairs(list: string): TextPair[] {
  return list
    .trim()
    .split(/\s+/)
    .map((entry) => {
      const [textA = '', textB = ''] = entry.split('/');
      return [textA, textB];
    });
}

export const HOMOPHONES = parsePairs(`
  ate/eight bare/bear be/bee beat/beet berth/birth blew/blue board/bored brake/break bread/bred
  buy/bye ceiling/sealing cell/sell cent/sent cereal/serial cheap/cheep chews/choose coarse/course
  creak/creek days/daze dear/deer die/dye doe/dough fair/fare find/fined fir/fur flea/flee
  flew/flu flour/flower forth/fourth foul/fowl gait/gate grate/great groan/grown guessed/guest
  hair/hare hall/haul heal/heel hear/here heard/herd higher/hire hole/whole knead/need
  knight/night knot/not knows/nose lessen/lesson loan/lone made/maid mail/male main/mane
  meat/meet missed/mist none/nun one/won packed/pact pail/pale pain/pane pair/pear passed/past
  pause/paws peace/piece peak/peek plain/plane pole/poll pray/prey profit/prophet rain/reign
  rap/wrap right/write ring/wring road/rode role/roll rose/rows sail/sale scene/seen sea/see
  seam/seem side/sighed sight/site some/sum son/sun sole/soul stair/stare stake/steak steal/steel
  suite/sweet tacks/tax tail/tale tea/tee threw/through throne/thrown tide/tied toe/tow
  vain/vein waist/waste wait/weight way/weigh weak/week wood/would yoke/yolk
`);

/** Homophones only where /r/ is silent after a vowel. */
export const NON_RHOTIC_HOMOPHONES = parsePairs(`
  alms/arms awe/ore calve/carve caught/court caw/core cause/cores father/farther flaw/floor
  fought/fort gnaw/nor law/lore lawn/lorn ma/mar maw/more pa/par panda/pander paw/pour
  raw/roar sauce/source saw/sore shaw/shore sought/sort spa/spar stalk/stork talk/torque
  taught/tort tuna/tuner yaw/yore
`);
