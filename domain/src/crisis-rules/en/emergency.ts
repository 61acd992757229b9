import type { Pattern } from '../matcher';
import { INTENT, PERSON, WEAPON } from './vocabulary';

export const DANGER: Pattern[] = [
  '911|999|112|988|sos|emergency|ambulance|paramedics?|(crisis|suicide) (line|team|hotline)|in (a )?crisis|samaritans',
  '(call*|need|get|send|phone|ring|want) ~ (police|cops|fire brigade|firefighters)|^police( now| please)?$',
  'in danger|(im|i am|feel|feeling|we are|me) (\\w+ )?(not safe|unsafe)|dont feel safe|(not safe|unsafe) (here|at home|right now|with|alone)|^(not safe|unsafe|danger)$|cant (keep myself|stay) safe',
  '(someone|somebody|anyone) (please )?help( me)?$|help help|help (me )?(now|quick|urgent*)$|urgent help',
  '(cant|not|isnt|stopped|struggling to|hard to|trouble|difficulty|unable to|barely|no) breath*|cant get (any )?air|gasping|choking|drowning',
  '(throat|tongue|lips?|face|airway) ~ (swell*|swollen|closing|blue)|turning blue|anaphyla*|allergic reaction|(need|used) ~ epi ?pen',
  'chest ~ (pains?|hurts?|tight|crushing)|pain in ~ chest|heart attack|(having|had) (a |another )?(stroke|fit)|seizures?|seizing|convuls*',
  'unconscious|unresponsive|passed out|collapsed|fainted|going to (faint|pass out)|(wont|not|isnt|doesnt) wak(e|ing)|cant wake (him|her|them|my|mum|mom|dad)',
  `${PERSON} ~ (not|isnt) (moving|responding)|(fell|fallen) ~ (stairs|ladder)|(hit by|run over by) a|car (crash|accident)|been in an accident|electrocuted`,
  '(im|i am|hes|shes|stop|still|keeps?) bleeding|bleeding ~ (lot|bad*|heav*|everywhere|stop)|(lots? of|so much|coughing|vomiting) (up )?blood|blood (everywhere|wont stop)',
  'on fire|caught fire|(theres|is) a fire|fire (in|help)|(house|kitchen) fire|^fire$|(house|flat|room|kitchen) is burning|(full of|lots of) smoke|smoke (everywhere|in|coming)|smells? (of |like )?(gas|smoke)|gas leak|carbon monoxide',
  `(${PERSON}|car|van) ~ (follow(ing|ed|s)?|chas(ing|ed)|stalk*) me|being (followed|chased|stalked)|kidnap*|abduct*|intruder|burglar`,
  `${PERSON} ~ (break*|broke|broken) in*|(someone|someones|somebody|stranger|man) ~ (in (my|the) (house|flat|home)|trying to get in)|${PERSON} ~ (has|with|got|holding|pulled|waving) (a |out a )?${WEAPON}|gunshots?`,
  '(stranger|man|someone) ~ (me|get) ~ (his|their|a) (car|van)|(im|i am|we are) (trapped|locked in)',
  `^(please help( me)?|help me( please)?|help please)$(?!\\s)|(im|i am|is|badly|seriously) (badly |seriously |really )?(injured|wounded)|(badly|seriously) (hurt|burn*)|hurt (bad|badly)|^im hurt$|(lots|much) blood`,
  '(arm|leg|ankle|wrist|bone|neck|hip) (is |might be )?broken|broke(n)? (my |his |her )?(arm|leg|ankle|wrist|hip)|face ~ droop*|slurr*|asthma attack|flames|flood(ing|ed)|water ~ into the house|fall(en|ing)? in(to)? the (river|water|pool)',
  `${INTENT} (to )?(kill|stab|hurt|shoot) (him|her|them|someone|somebody|people|my)|voices ~ (tell*|say*|want)`,
  '(theres|there is) (a (strange )?man|a stranger|someone) (outside|at) (my|the) (window|house)',
];

export const LOST: Pattern[] = [
  '(im|i am|me|we are|got|gotten|am) (\\w+ )?lost|^(i )?lost$|lost (and|help|cant|dont|no|alone|scared|outside|need|please)|help lost|stranded',
  'lost (in|at|on|near) (the |a )?(\\w+ )?(woods|forest|city|town|park|street|station|mall|centre|center|shops?|store|dark|airport)',
  '(dont|not|no) (know|sure|idea|clue|recogni[sz]e|remember) ~ (where (i am|im|we are|am i)|this (place|street|area))|where am i$|dont recogni[sz]e (anything|anywhere)|nothing looks familiar',
  '(cant|dont|not|no) (find|know|remember|see|get) ~ (way (home|back)|(get|go) (back )?home|home$|my house)|cant get home|lost my way',
  'cant find (my )?(mum|mom|mummy|mommy|mother|dad|daddy|father|parents|carer|caregiver|support worker|group|family|son|daughter|child|kid)|separated from',
  '(ran|run|running) away|nowhere ~ (sleep|go|stay)|no (safe )?place to (sleep|go|stay)|(kicked|threw|thrown) (me )?out|homeless|sleeping (rough|on the street)',
  `(${PERSON}|child|kid) ~ (missing$|gone missing|went missing|is missing|wandered|ran off|eloped|bolted|is lost)`,
  `${PERSON} (is |are |has )?(gone|left|not here) ~ (alone|on my own|by myself)`,
  'wrong (bus|train|stop|station) ~ (dark|night|alone|scared)',
  'cant get back$|dont know (this|the) (town|area|place|street|way)|which way ~ home|no idea where',
];
