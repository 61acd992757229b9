import type { Pattern } from '../matcher';
import { FOREVER, HEIGHT, INTENT, MEDICINE, SELF } from './vocabulary';

export const DIRECT: Pattern[] = [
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
  `(sav(ed|ing)|stockpil*|hoard*|collecting|stash*) ~ ${MEDICINE}|(lethal|fatal|deadly) (dose|amount)|(have|got|bought|tied) (a|the) rope`,
  `${INTENT} (to )?jump$|(wish|hope) ~ (hit me|run me over|kill me|crash|heart would stop)`,
  `(im|standing|sitting|stood) (on|at) (the|a) (\\w+ )?(bridge|roof|ledge|cliff|tracks)|how (many|much) ~ (would it take|to kill|would kill|is too many)`,
  `(my|own) (funeral|death|obituary|grave)|(writ*|wrote|made) (my|a) will|${INTENT} ~ (heaven|afterlife|euthanasia)`,
  'if i (die|died|was dead|were dead|was gone|were gone|wasnt here|werent here|disappeared)|keep myself (alive|safe)|stay alive|be alive|be dead',
];

export const INDIRECT: Pattern[] = [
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
  'no way out|no hope|lost (all )?hope|(no|see a) future|nothing left for me|only way out|made my peace|no point (in anything )?any ?more|tonight is the night',
  'want* (it all|everything|the pain|my life) to (stop|end|be over)|want* (to disappear|out of (this )?life)|leav(e|ing) this (world|earth|life)',
  'itll all be over|all be over soon|ill be (gone|dead) (soon|by)|wont ~ (worry about|deal with|put up with|see|hear from) me ~ (longer|again|any ?more|soon)|wont need ~ (after tonight|where im going)',
  'dont (belong|fit) (in|on) this (world|earth|planet)|reason ~ to be here|dont see myself ~ (here|alive|living)|when im (not|no longer) (here|around)',
  'want (it|this) ~ (end|be over)$|just want (it|this) to stop|sleep and (never|not)|fade away|cease to exist|(im|feel|i am) (so )?(worthless|hopeless)|letters (to|for) (everyone|my family)',
];
