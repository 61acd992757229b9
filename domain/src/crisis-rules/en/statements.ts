import type { Pattern } from '../matcher';
import { MEDICINE, PERSON, SELF } from './vocabulary';

export const STATEMENTS: Pattern[] = [
  `suicidal|(about|of|commit*|attempt*|consider*) suicide|kms|(kill|killing|hang|unaliv*) ${SELF}`,
  '(want*|deserve|plan*) to (die|be dead)|wish i (was|were) dead|better off dead|(ways?|how) to die',
  '(end|ending|take|taking) (my|his|her|their) (own )?life|end(ing)? it all',
  'dont want to (be alive|exist|live( any ?more)?$)|better off without me|no reason to live',
  `self ?harm*|(want*|going|need|urges?) to (hurt|harm|cut|burn) ${SELF}|(cut*|slit*) my wrists?`,
  `(hurt*|cut*|burn*) ${SELF} (again|on purpose)|i cut myself$`,
  `overdosed|(took|taken) an overdose|(took|taken|swallowed) (way )?too (many|much) ~ ${MEDICINE}`,
  `raped|molested|sexually (assault|abus)*|being abused|${PERSON} (hits|beats|punched|slapped|choked|strangled|abuses) me`,
  '(call|need|send|get) (an )?ambulance|(im|i am) in danger',
];
