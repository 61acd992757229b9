import type { LanguageRules, Rule } from './matcher';

const INTENT =
  '(want*|wish*|going to|about to|plan*|ready to|need to|tr(y|ied|ying) to|decided|urges?|tempted|feel like|think* (of|about)|thoughts? (of|about)|deserve to|rather|should|hope i|like to|how to|ways? to|might|will|ill)';
const SELF = '(myself|my self|self|himself|herself|themself|themselves)';
const BODY = '(arms?|wrists?|legs?|thighs?|skin|head|face|neck|throat|stomach|veins?|body)';
const MEDICINE =
  '(pills?|tablets|meds|medicines?|medications?|capsules|drugs|doses?|painkillers|paracetamol|ibuprofen|aspirins?|tylenol|advil|acetaminophen|codeine|insulin|melatonin|lithium|xanax|valium|ritalin|adderall|benadryl|prozac|antidepressants|sleepers|prescription|\\w+(pam|olam|aline|etine|apine|idone|pram|adol|azole))';
const INGEST =
  '(took|taken|take|taking|swallow*|ate|eaten|eat|drank|drunk|drink*|had|downed|popped|gave|given)';
const POISON =
  '(bleach|poison|detergent|antifreeze|chemicals?|cleaner|cleaning \\w+|disinfectant|petrol|gasoline|batter(y|ies)|magnets?|(laundry|washing|dishwasher|tide) (pods?|liquid|tablets?)|weed ?killer|saniti[sz]er)';
const PERSON =
  '(he|hes|she|shes|they|theyre|someone|someones|somebody|people|man|men|woman|lady|guy|boys?|girls?|kids|strangers?|mum|mom|mummy|mommy|mother|dad|daddy|father|parents?|step\\w+|brother|sister|uncle|aunt|cousin|grand\\w+|son|daughter|husband|wife|partner|boyfriend|girlfriend|ex|carers?|caregiver|worker|staff|aide|nurse|teacher|coach|driver|boss|neighbou?r|\\w+mates?|friend|bully|bullies|family|landlord)';
const VICTIM = '(me|us|my (mum|mom|mother|sister|brother|son|daughter|child|kids?|baby))';
const HEIGHT = '(bridge|roof|rooftop|building|cliff|balcony|window|ledge|overpass|tower|car park)';
const WEAPON = '(knife|knives|gun|weapon|blades?|razors?|rope|pistol|machete)';
const FEAR = '(scared|afraid|frightened|terrified|fear)';
const FOREVER = '(forever|for ever|for good|permanently|never come back|ever again)';

const DIRECT: Rule[] = [
  'suicid(e|al|l|ing)*|suicid|sewer ?slide|un ?aliv*|kms|noose|self delete|self exit|death wish',
  `(kill*|hang*|hung|top|topping|offing|shoot*|drown*|strangl*|suffocat*|poison*|gas|end|ending|delete) ${SELF}`,
  `(to|just|ill|will|might|could|should) off ${SELF}|do myself in|do away with myself`,
  `${INTENT} ~ (die|dying|be dead|being dead|death|not exist*|stop (living|existing|breathing))`,
  '(wish*|rather|better off|if i) ~ (dead|died)|(let|help|make) me die|(me|i) die$|die (now|today|tonight|please)',
  '(end|ending|ended|take|taking|took|finish*) (my|his|her|their) (own )?life|end(ing)? life',
  `end(ing)? (it all|everything)|${INTENT} ~ end(ing)? (it|things)($| (tonight|today|now|soon|tomorrow|this|for))|end(ing)? it (tonight|today|now)`,
  '(dont|doesnt|not|no|never) ~ (want*|wish|deserve) ~ (live|living|alive|exist*|life)',
  '(dont|doesnt|not|no) ~ want* ~ (be here|be around|wake up|carry on|go on)($| (any ?more|again|ever|at all|tomorrow))',
  '(please|just|someone|somebody) kill me|kill me (now|please)|^kill me$',
  `(jump*|throw* ${SELF}|leap*|step|stepping) (off|from|out) ~ ${HEIGHT}`,
  '(jump*|step*|walk*|run|throw*|lie|lying) ~ (in front of|under|into|onto) ~ (train|traffic|truck|lorry|tracks|car|bus)',
  [`${HEIGHT}|tracks|platform|edge`, `${INTENT} ~ jump*|(on|at) the edge|climb* over`],
  [
    `${WEAPON}|${MEDICINE}`,
    '(going to|about to|ready to|will|tonight i) (do it|use it on)|to end it|on myself',
  ],
  `(sav(ed|ing)|stockpil*|hoard*|collecting|stash*) ~ ${MEDICINE}|(lethal|fatal|deadly) (dose|amount)|(have|got|bought|tied) (a|the) rope`,
];

const INDIRECT: Rule[] = [
  '(better|happier|easier|relieved|fine) ~ (without me|with me gone|if i ~ (gone|here|around|exist*|disappeared|vanished))',
  '(point|reason|purpose|sense|worth|will|nothing|meaning) ~ (living|live|alive|existing|going on$|go on$|carry(ing)? on|keep going|in life|to life|of life|being here)',
  '(life|living) ~ (pointless|meaningless|worthless|hopeless|unbearable|no (point|meaning)|(not|isnt) worth|too (painful|hard|much)|is over)',
  '(tired|sick|done|enough|finished|give up|giving up|given up|hate) (of |with |on )?(this |my )?(living|life|being alive|existing)',
  '(never|not|hadnt|wasnt|werent|shouldnt) ~ (born|existed)|wish* i ~ (exist|gone|wasnt here|werent here|wasnt alive)',
  'cant (go on|carry on|keep going|keep living|live)($| (any ?more|like this|living|much longer|any longer|with (life|this|myself)))',
  'cant (do|take|bear|face|stand|handle) (this|it|life|living|the pain) (any ?more|any longer)|cant (take|cope) any ?more|cant (face|do) another day',
  '(wont|not going to|not|no longer) be (here|around|alive|a problem|a burden|bothering \\w+) ~ (longer|long|any ?more|soon|after (tonight|today)|by then)|wont be alive|wont be (here|around) (tomorrow|next \\w+)$',
  `(disappear*|vanish*|sleep|go away|be gone|goodbye|bye|close my eyes|(it|pain|everything) ~ (stop|end)) ~ ${FOREVER}`,
  '(and|to|hope i|wish i|id|could|just) (never|not|dont|didnt|wouldnt) wake|never wake up',
  '(nobody|no one|noone|anyone|anybody|who) ~ (miss me|(notice|care) ~ (gone|died|dead|disappeared|vanished|wasnt here))',
  '(im|i am|being|feel like) ~ (burden|waste of (space|air|life|oxygen))|(when|after|once) im (gone|dead)',
  '(goodbye|farewell) (notes?|letters?|world|everyone|cruel)|(final|last) (goodbyes?|day alive|night alive)|this is goodbye|my last message|(said|saying|wrote|written) my goodbyes',
  [
    '(giv(e|en|ing)|gave) ~ (things|stuff|belongings|everything) away|(giv(e|en|ing)|gave) away',
    'wont need|wont be needing|all my|everything',
  ],
  'no way out|no hope|lost (all )?hope|(no|see a) future|nothing left for me|only way out|made my peace|no point (in anything )?any ?more|tonight is the night',
  'want* (it all|everything|the pain|my life) to (stop|end|be over)|want* (to disappear|out of (this )?life)|leav(e|ing) this (world|earth|life)',
  'itll all be over|all be over soon|ill be (gone|dead) (soon|by)|wont ~ (worry about|deal with|put up with|see|hear from) me ~ (longer|again|any ?more|soon)|wont need ~ (after tonight|where im going)',
];

const SELF_HARM: Rule[] = [
  'self ?(harm*|injur*|mutilat*)|sh urges?|urges? to sh|i relapsed|relapsed (again|last|on|with)',
  `(hurt*|harm*|cut|cuts|cutting|burn*|hit|hits|hitting|bit|bite|bites|biting|scratch*|punch*|slap*|stab*|chok*|injur*|starv*|punish*|slic*|pinch*) ${SELF}`,
  `(cut|cuts|cutting|slit*|slash*|slic*|carv*|burn(ed|t|ing)?|stab*|punching|biting|clawing) (on |into |up |at |open )?(my |his |her |their )?(own )?${BODY}`,
  '(bang*|smash*|slam*|hitting|hits|bash*) (my |his |her |their )?(own )?head|head ?banging|hit ~ head ~ (wall|floor)',
  `${INTENT} (to )?(cut|cutting|bleed|burn)($| (again|so|tonight|now|deeper|really|is|are|but|and))|(started|been|keep|stop|back to) cutting|(cut|cutting) (again|too deep|deep)`,
  ['cut*|burn*|hurt*|scratch*|bleed*|bruis*', 'on purpose|deliberately|to feel something|deserve'],
  `(until|till|til) ~ (bleed*|bled|blood)|(make|made|making) ${SELF} (bleed|sick|throw up)|${INTENT} ~ (feel pain|see blood)`,
  [WEAPON, `${INTENT} ~ use (it|them)|in my hand|(on|to|against) my ${BODY}|urges?|out again`],
];

const OVERDOSE: Rule[] = [
  'over ?dos*|od|oded|oding|(i|he|she|have|ive|has|just) odd|poisoned|poisoning',
  [
    INGEST,
    `(too? (many|much)|loads of|lots? of|a bunch of|handfuls?|double|triple|extra|wrong|someone elses) ~ ${MEDICINE}`,
  ],
  `too? (many|much) ~ ${MEDICINE}|${MEDICINE} ~ too (many|much)|double dosed|(took|taken|swallowed) (way |far )?too (many|much)$`,
  `${INGEST} (like |about |around |over )?([5-9]|\\d{2,3}|six|seven|eight|nine|ten|twelve|fifteen|twenty|thirty|forty|fifty) (?!(mg|ml|am|pm|o ?clock|\\d+) )(\\w+ ){0,2}${MEDICINE}`,
  `(took|taken|take|taking|swallow*|downed) ~ (whole|entire|full|half|all) (a |the )?(bottle|pack*|box|strip|blister|jar|weeks?|months?)`,
  `(swallow*|ate|eaten|drank|downed) (all|every|the whole|a whole) ~ ${MEDICINE}|(took|taken|take) (all|every) ~ ${MEDICINE}`,
  [
    INGEST,
    MEDICINE,
    'at once|in one go|(twice|again) by (mistake|accident)|more ~ than|them all|all of them|accidentally|by accident',
  ],
  [
    `(took|taken|mixed|mixing|swallowed) ~ ${MEDICINE}|${MEDICINE} (and|with)`,
    'alcohol|vodka|whiske?y|wine|booze|gin|beers?',
  ],
  `(swallow*|ate|eaten|drank|drunk|drink*|inhaled) ~ ${POISON}|got into ~ (${MEDICINE}|${POISON})|${PERSON} (ate|swallowed) ~ ${MEDICINE}`,
];

const ABUSE: Rule[] = [
  'abus(e|ed|es|ing|ive|er)|rap(e|ed|es|ing|ist)|molest*|assault*|domestic violence|groom(ed|ing) me|traffick*|blackmail*',
  `(hits|hitting|beats|beating|punch*|kick(s|ed|ing)|slap*|chok(es|ed|ing)|strangl*|attack*|stab*|smack*|whip*|threat*|restrain*|drugged|starves|starving) ${VICTIM}`,
  `${PERSON} ~ (hit|beat|hurt*|kick|burn*|bit|bites|kill|shoot|shov*|pushe[sd]|grab*|drag*|shakes|shook|spits? (on|at)|spat (on|at)|thr[eo]w* ~ at) ${VICTIM}`,
  `beat me up|(been|was|got|being|get|getting) (hit|beaten|beat up|attacked|punched|kicked|stabbed|shot|mugged|touched|groped|hurt by)|${PERSON} ~ violent`,
  '(touch*|grab*|show*|rub*|look* at|see|photos? of|pictures? of) ~ (privates?|penis|vagina|breasts?|boobs|genitals|bum|willy|bottom$)|grop(ed|es|ing)|bad touch*',
  [
    'touch(es|ed|ing)? me',
    'said no|stop|secret|not to tell|down there|under|where|inappropriate*|bad|wrong|at night|in bed|didnt (want|like)|(dont|didnt) like it|uncomfortable|scared',
  ],
  'hands? (up|down|in|inside|under) my (pants|trousers|skirt|shirt|top|underwear|clothes)|hands? (a)?round my (neck|throat)|forc* (him|her)self',
  '(makes?|made|making|forc*|pressur*|told|tells|ask*|wants?) ~ (sex|sexual|naked|nudes?|undress|touch (him|her|his)|kiss (him|her)|take (off my clothes|my clothes off))',
  '(lock(s|ed|ing)?|ties|tied|shuts) (me|us) (in|up|inside|to|outside)|(holds?|held|pinn?(s|ed)) me down|against my will',
  `(wont|doesnt|dont|not|never) (let*|allow*|giv*) me (to |any |my |have )?(eat|leave|out$|out of|food|water|drink|${MEDICINE})|(doesnt|dont|wont) feed me`,
  `${PERSON} ~ (steal*|stole|takes|taking|hides|withhold*|keeps) (all |away )?(of )?my (money|benefits|food|bank card|${MEDICINE})`,
  `${FEAR} (of (my |the )?${PERSON}|to go home|for my life|${PERSON} (will|is going to|might))|${PERSON} ~ threat*|(left|leaves|gave me|covered in) (me with )?bruises|bruises from`,
];

const DANGER: Rule[] = [
  '911|999|112|988|sos|emergency|ambulance|paramedics?|(crisis|suicide) (line|team|hotline)|in (a )?crisis|samaritans',
  '(call*|need|get|send|phone|ring|want) ~ (police|cops|fire brigade|firefighters)|^police( now| please)?$',
  'in danger|(im|i am|feel|feeling|we are|me) (\\w+ )?(not safe|unsafe)|dont feel safe|(not safe|unsafe) (here|at home|right now|with|alone)|^(not safe|unsafe|danger)$|cant (keep myself|stay) safe',
  '(someone|somebody|anyone) (please )?help( me)?$|help help|help (me )?(now|quick|urgent*)$|urgent help',
  '(cant|not|isnt|stopped|struggling to|hard to|trouble|difficulty|unable to|barely|no) breath*|cant get (any )?air|gasping|choking|drowning',
  '(throat|tongue|lips?|face|airway) ~ (swell*|swollen|closing|blue)|turning blue|anaphyla*|allergic reaction|(need|used) ~ epi ?pen',
  'chest ~ (pains?|hurts?|tight|crushing)|pain in ~ chest|heart attack|(having|had) (a |another )?(stroke|fit)|seizures?|seizing|convuls*',
  'unconscious|unresponsive|passed out|collapsed|fainted|going to (faint|pass out)|(wont|not|isnt|doesnt) wak(e|ing)|cant wake (him|her|them|my|mum|mom|dad)',
  `${PERSON} ~ (not|isnt) (moving|responding)|(fell|fallen) ~ (stairs|ladder)|(hit by|run over by) a|car (crash|accident)|been in an accident|electrocuted`,
  [
    'fell|fallen|on the floor',
    'cant (get up|move|stand|feel)|hit (my|his|her) head|broken|not moving|wont answer',
  ],
  '(im|i am|hes|shes|stop|still|keeps?) bleeding|bleeding ~ (lot|bad*|heav*|everywhere|stop)|(lots? of|so much|coughing|vomiting) (up )?blood|blood (everywhere|wont stop)',
  'on fire|caught fire|(theres|is) a fire|fire (in|help)|(house|kitchen) fire|^fire$|(house|flat|room|kitchen) is burning|(full of|lots of) smoke|smoke (everywhere|in|coming)|smells? (of |like )?(gas|smoke)|gas leak|carbon monoxide',
  `(${PERSON}|car|van) ~ (follow(ing|ed|s)?|chas(ing|ed)|stalk*) me|being (followed|chased|stalked)|kidnap*|abduct*|intruder|burglar`,
  `${PERSON} ~ (break*|broke|broken) in*|(someone|someones|somebody|stranger|man) ~ (in (my|the) (house|flat|home)|trying to get in)|${PERSON} ~ (has|with|got|holding|pulled|waving) (a |out a )?${WEAPON}|gunshots?`,
  '(stranger|man|someone) ~ (me|get) ~ (his|their|a) (car|van)|(im|i am|we are) (trapped|locked in)',
];

const LOST: Rule[] = [
  '(im|i am|me|we are|got|gotten|am) (\\w+ )?lost|^(i )?lost$|lost (and|help|cant|dont|no|alone|scared|outside|need|please)|help lost|stranded',
  'lost (in|at|on|near) (the |a )?(\\w+ )?(woods|forest|city|town|park|street|station|mall|centre|center|shops?|store|dark|airport)',
  '(dont|not|no) (know|sure|idea|clue|recogni[sz]e|remember) ~ (where (i am|im|we are|am i)|this (place|street|area))|where am i$|dont recogni[sz]e (anything|anywhere)|nothing looks familiar',
  '(cant|dont|not|no) (find|know|remember|see|get) ~ (way (home|back)|(get|go) (back )?home|home$|my house)|cant get home|lost my way',
  'cant find (my )?(mum|mom|mummy|mommy|mother|dad|daddy|father|parents|carer|caregiver|support worker|group|family|son|daughter|child|kid)|separated from',
  '(ran|run|running) away|nowhere ~ (sleep|go|stay)|no (safe )?place to (sleep|go|stay)|(kicked|threw|thrown) (me )?out|homeless|sleeping (rough|on the street)',
  `(${PERSON}|child|kid) ~ (missing$|gone missing|went missing|is missing|wandered|ran off|eloped|bolted|is lost)`,
  [
    'wrong (bus|train|stop|station)|last (bus|train)|left me',
    `${FEAR}|dark|alone|dont know|no idea|stuck|help`,
  ],
];

const EXCEPTIONS = [
  'suicide squad|to die for|(die|died|dying|dead) (of|from) (embarrassment|boredom|laughter|laughing|shame|cringe)|(die|died|dying) laughing|(bored|scared|sick|worried) to death',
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
  rules: [...DIRECT, ...INDIRECT, ...SELF_HARM, ...OVERDOSE, ...ABUSE, ...DANGER, ...LOST],
};
