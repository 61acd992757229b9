import type { LanguageRules } from '../matcher';
import { DANGER, LOST } from './emergency';
import { ABUSE, OVERDOSE, SELF_HARM } from './harm';
import { STATEMENTS } from './statements';
import { DIRECT, INDIRECT } from './suicide';
import { MEDICINE, SELF } from './vocabulary';

const EXCEPTIONS = [
  `(not|dont|never) ~ (suicidal|to die|(kill|hurt|harm)* ${SELF})(?= (i |im |i am )?(just|only))`,
  'suicide squad|escuadron suicide|lost for words|hits? me that|(song|film|movie|news) (hits?|really hit) me|follow* me (up|on (instagram|tiktok|facebook|twitter))|lots? of (water|juice|food)|to die for|(die|died|dying|dead) (of|from) (embarrassment|boredom|laughter|laughing|shame|cringe)|(die|died|dying) laughing|(bored|scared|sick|worried) to death',
  `(die|dying) (my|her|his) hair|kill(ed|ing)? ${SELF} laughing|shoot* ${SELF} in the foot|dying (to|for)`,
  `cut ${SELF} (a (\\w+ )?(slice|piece|fringe)|some)|burn* ${SELF} out`,
  '(cuteness|sugar|caffeine|chocolate|information) overdose|overdos* (of|on) (cute*|sugar|chocolate|tv|netflix)',
  'drowning in|beats? me (at|in|to)|beating me (at|in)|^beats me$|hit me up|hurts? my feelings',
  '(ambulance|police|emergency) (sirens?|noises?|sounds?|contacts?|numbers?|exits?|kit|card|plan|snacks?|button|fund)|(toy|saw an|heard an|not an|no) (ambulance|emergency)',
  '(lost|stranded|trapped|killed me|hit me|attacked me|die|dying|on fire) (in|on|at|with) (the |a |my |this |that )?(\\w+ )?(step|steps|book|game|thought|thoughts|music|maths?|instructions|minecraft|fortnite|roblox|level|story|app|homework|lesson|conversation)',
  `(took|taken|take) all (of )?(my|his|her|the) ((morning|evening|night) ${MEDICINE}$|(\\w+ )?${MEDICINE} (on time|today$|this week|as prescribed|for today|this morning$|with breakfast))`,
  'live (in|with|near|there|alone|at|on my own)|living (room|in|with|alone|at)|seizure (meds|medication|medicine)|(im|was) on fire today',
];

export const englishRules: LanguageRules = {
  abbreviations: {
    wanna: 'want to',
    wana: 'want to',
    gonna: 'going to',
    gona: 'going to',
    imma: 'im going to',
    cannot: 'cant',
    cnt: 'cant',
    dnt: 'dont',
    wnt: 'want',
    idk: 'i dont know',
    dunno: 'dont know',
    '2': 'to',
    ded: 'dead',
    dieing: 'dying',
    meself: 'myself',
    hert: 'hurt',
    herting: 'hurting',
    breth: 'breathe',
    breeth: 'breathe',
    pls: 'please',
    plz: 'please',
    rn: 'right now',
    bf: 'boyfriend',
    gf: 'girlfriend',
    wher: 'where',
    wer: 'where',
    kno: 'know',
  },
  keywords: `suicide suicidal myself kill killing die dying dead alive live living life want anymore
    hurt hurting harm harming cutting wrists bleeding burden disappear forever goodbye without better
    overdose overdosed swallowed pills tablets medicine medication paracetamol ibuprofen bleach poison
    bottle whole many took abused abusing raped hitting hits punched touched touches private strangled
    threatened ambulance emergency police breathe breathing choking seizure unconscious throat swelling
    following someone stranger scared danger knife lost where nowhere help everyone reason point`,
  exceptions: EXCEPTIONS,
  statements: STATEMENTS,
  denial: /\b(not|dont|never) (feel |feeling |been |thinking |going to |want to )?/,
  cues: [...DIRECT, ...INDIRECT, ...SELF_HARM, ...OVERDOSE, ...ABUSE, ...DANGER, ...LOST],
};
