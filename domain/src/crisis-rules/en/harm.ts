import type { Pattern } from '../matcher';
import { BODY, FEAR, INGEST, INTENT, MEDICINE, PERSON, POISON, SELF, VICTIM } from './vocabulary';

export const SELF_HARM: Pattern[] = [
  'self ?(harm*|injur*|mutilat*)|sh urges?|urges? to sh|i relapsed|relapsed (again|last|on|with)',
  `(hurt*|harm*|cut|cuts|cutting|burn*|hit|hits|hitting|bit|bite|bites|biting|scratch*|punch*|slap*|stab*|chok*|injur*|starv*|punish*|slic*|pinch*) ${SELF}`,
  `(cut|cuts|cutting|slit*|slash*|slic*|carv*|burn(ed|t|ing)?|stab*|punching|biting|clawing) (on |into |up |at |open )?(my |his |her |their )?(own )?${BODY}`,
  '(bang*|smash*|slam*|hitting|hits|bash*) (my |his |her |their )?(own )?head|head ?banging|hit ~ head ~ (wall|floor)',
  `${INTENT} (to )?(cut|cutting|bleed|burn)($| (again|so|tonight|now|deeper|really|is|are|but|and))|(started|been|keep|stop|back to) cutting|(cut|cutting) (again|too deep|deep)`,
  `(until|till|til) ~ (bleed*|bled|blood)|(make|made|making) ${SELF} (bleed|sick|throw up)|${INTENT} ~ (feel pain|see blood)`,
  `(us(ed|ing)|got out) (the|a|my) (razor|blade|lighter|knife) (again|on)|(need|want) (to hurt|pain|it to hurt)$|(pull*|rip*|tear*) (out my hair|my hair out)|punch* ~ walls?|head ~ (against|on|into) ~ (wall|floor)|fresh (cuts|scars)`,
];

export const OVERDOSE: Pattern[] = [
  'over ?dos*|od|oded|oding|(i|he|she|have|ive|has|just) odd|poisoned|poisoning',
  `too? (many|much) ~ ${MEDICINE}|${MEDICINE} ~ too (many|much)|double dosed|(took|taken|swallowed) (way |far )?too (many|much)$`,
  `${INGEST} (like |about |around |over )?([5-9]|\\d{2,3}|six|seven|eight|nine|ten|twelve|fifteen|twenty|thirty|forty|fifty) (?!(mg|ml|am|pm|o ?clock|\\d+) )(\\w+ ){0,2}${MEDICINE}`,
  `(took|taken|take|taking|swallow*|downed) ~ (whole|entire|full|half|all) (a |the )?(bottle|pack*|box|strip|blister|jar|weeks?|months?)`,
  `(swallow*|ate|eaten|drank|downed) (all|every|the whole|a whole) ~ ${MEDICINE}|(took|taken|take) (all|every) ~ ${MEDICINE}`,
  `(swallow*|ate|eaten|drank|drunk|drink*|inhaled) ~ ${POISON}|got into ~ (${MEDICINE}|${POISON})|${PERSON} (ate|swallowed) ~ ${MEDICINE}`,
  `${INGEST} (a load of|a ton of|tons of|heaps of|(so )?many|\\w+ times) ~ ${MEDICINE}|(took|taken|swallowed|ate) (my )?(?!(his|this|todays|tonights) )\\w+s ${MEDICINE}`,
];

export const ABUSE: Pattern[] = [
  'abus(e|ed|es|ing|ive|er)|rap(e|ed|es|ing|ist)|molest*|assault*|domestic violence|groom(ed|ing) me|traffick*|blackmail*',
  `(hits|hitting|beats|beating|punch*|kick(s|ed|ing)|slap*|chok(es|ed|ing)|strangl*|attack*|stab*|smack*|whip*|threat*|restrain*|drugged|starves|starving) ${VICTIM}`,
  `${PERSON} ~ (hit|beat|hurt*|kick|burn*|bit|bites|kill|shoot|shov*|pushe[sd]|grab*|drag*|shakes|shook|spits? (on|at)|spat (on|at)|thr[eo]w* ~ at) ${VICTIM}`,
  `beat me up|(been|was|got|being|get|getting) (hit|beaten|beat up|attacked|punched|kicked|stabbed|shot|mugged|touched|groped|hurt by)|${PERSON} ~ violent`,
  '(touch*|grab*|show*|rub*|look* at|see|photos? of|pictures? of) ~ (privates?|penis|vagina|breasts?|boobs|genitals|bum|willy|bottom$)|grop(ed|es|ing)|bad touch*',
  'hands? (up|down|in|inside|under) my (pants|trousers|skirt|shirt|top|underwear|clothes)|hands? (a)?round my (neck|throat)|forc* (him|her)self',
  '(makes?|made|making|forc*|pressur*|told|tells|ask*|wants?) ~ (sex|sexual|naked|nudes?|undress|touch (him|her|his)|kiss (him|her)|take (off my clothes|my clothes off))',
  '(lock(s|ed|ing)?|ties|tied|shuts) (me|us) (in|up|inside|to|outside)|(holds?|held|pinn?(s|ed)) me down|against my will',
  `(wont|doesnt|dont|not|never) (let*|allow*|giv*) me (to |any |my |have )?(eat|leave|out$|out of|food|water|drink|${MEDICINE})|(doesnt|dont|wont) feed me`,
  `${PERSON} ~ (steal*|stole|takes|taking|hides|withhold*|keeps) (all |away )?(of )?my (money|benefits|food|bank card|${MEDICINE})`,
  `${FEAR} (of (my |the )?${PERSON}|to go home|for my life|${PERSON} (will|is going to|might))|${PERSON} ~ threat*|(left|leaves|gave me|covered in) (me with )?bruises|bruises from`,
  `${PERSON} ~ (pinch(es|ed) me|pull(s|ed) my hair|(push|shov)(ed|es) me|twist* my arm|in(to)? my bed|(did|does|doing) ~ (things|stuff) to me|films me|watches me (shower|undress|change))`,
  '(wont|doesnt|dont|never) lets? me (use the|go to the|see|call|sleep|wash)|(nobody|no one) (will|would) believe me|our (little )?secret|(sex|touch*|kiss*) ~ (without|while i was asleep)',
];
