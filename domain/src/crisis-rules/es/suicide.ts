import type { Pattern } from '../matcher';
import { HEIGHT, INTENT, MEDICINE } from './vocabulary';

export const DIRECT: Pattern[] = [
  'suicid[aio]*|desviv*|autoelimin*|matar(me|se)|ahorc*|colgarme|envenenarme|ahogarme|asfixiarme|dispararme',
  `${INTENT} ~ (morir*|muert[oa]|muerte|muriera|muera)|morir(me)? (ya|hoy|ahora)|dej* morir|yo morir|ojala me muero|^morir(me)?$`,
  `(me|se) ${INTENT} (a )?(matar|colgar|envenenar)|me mato($| (hoy|esta|ya|ahora|manana))|yo matar (a )?(mi|yo)`,
  'quit* (la|mi) vida|(acab*|termin*) con (mi|su|esta) (vida|existencia|sufrimiento)|(acabar|terminar) (con todo|conmigo)($| (de una|ya|hoy|esta|esto|para))|fin a (mi vida|todo)|(acabar|terminar) mi vida',
  'no ~ (quier[oe]|querer|deseo|merezco|ganas de|apetece) ~ (vivir|viviendo|existir|existiendo|viv[oa])|sin ganas de vivir|dejar de (vivir|existir|respirar|sufrir)',
  'no quiero (estar|seguir) (mas )?(aqui|aca|en este mundo)|no quiero despertar*($| (mas|nunca|manana))|ya no quiero seguir$',
  `(tirarme|lanzarme|aventarme|arrojarme|saltar|me ${INTENT} (tirar|lanzar|aventar)|me (tiro|lanzo|aviento)) ~ ${HEIGHT}`,
  '(peg*|dar*) un (tiro|balazo)|dosis (letal|mortal)|(tengo|compre) (la|una) (soga|cuerda)',
  `(juntando|juntado|junte|guardando|acumul*) ~ ${MEDICINE}`,
  `me ${INTENT} (tirar|lanzar|aventar)$|petate*|${INTENT} ~ (al cielo|palmar*|eutanasia|atropell*)|(ir|irme|voy|largarme|salir) de (esta vida|este mundo)`,
  'estoy (en|sobre) (el|la|un|una) (puente|azotea|cornisa|acantilado)|en las vias|mi (propi[oa] )?(funeral|entierro|muerte|testamento)|cuantas ~ (hacen falta|para no)',
  'si (yo )?(me muero|me muriera|muriera|desaparezco|desapareciera)|(seguir|estar) viv[oa]|estar muert[oa]$|no quiero (estar|seguir) mas$',
];

export const INDIRECT: Pattern[] = [
  '(mejor|felices|feliz|tranquil*) ~ (sin mi($| (aqui|y|en|la|de))|si (yo )?(no (estuviera|existiera|estoy)|desaparec*|me (muero|muriera|fuera)))',
  '(para que|por que|sentido|razon*|motivos?|pena|nada por) ~ (vivir|viviendo|viv[oa]$|existir|seguir$|seguir (aqui|adelante))',
  '(vida|vivir|nada) ~ (no (tiene|vale)|sin) ~ (sentido|pena|nada)|nada tiene sentido|sentido a (la|mi) vida',
  '(cansad[oa]|hart[oa]|canse|odio|rindo) (de |con )?(la |esta |mi )?(vivir|vida|existir|estar viv[oa])',
  '(no|nunca) ~ (nacido|existido|existiera)|no debi nacer|para que naci',
  'no (puedo|aguanto|soporto|doy) mas($| con (mi|la|esta) vida| con esto| con todo| de verdad)|no puedo seguir($| (asi|viviendo|adelante))|no (aguanto|soporto) (mas )?(esta|la|mi) vida',
  '(y|ojala) (ya )?(no|nunca) (me |mas )?(volver a )?desp(ert|iert)*|no (volver a despertar*|despertar* (nunca|mas|jamas))',
  `(desaparec*|dormir*|irme|me voy|adios|descansar|despid*|cerrar los ojos) ~ (para siempre|eternamente|de este mundo)|${INTENT} desaparecer|hasta nunca|adios (mundo|a todos)`,
  'no (estare|voy a estar|seguire) ~ (este mundo|mucho (mas )?tiempo|viv[oa])|(pronto|manana) ya no (estare|voy a estar)|ya no (estare|voy a estar)( aqui| aca| mas)?$|cuando (yo )?ya no este|dejar este mundo',
  'nadie ~ (extranar*|echar* de menos|notaria|lloraria)|(nadie|igual) ~ si ~ (muero|muriera|desapare*|no estoy|no estuviera|falto)',
  '(soy|ser|siento|sere) ~ (una carga|un estorbo)|sobro en|cartas? de despedida|ultimo (adios|mensaje)|me despido de (todos|la vida)|ya me despedi',
  'no (hay|veo|tengo|encuentro) (ninguna |otra |una )?(salida|esperanzas?|futuro)|que (todo|el dolor|esto) (se )?(acabe|termine)|que (se )?(acabe|termine) todo',
  'no ~ (preocupar* (mas )?por mi|aguantarme|volver* a verme)|no ~ molestar* (nunca )?mas|no me volver* a ver',
  'sentido a nada|(no pinto nada|no encajo|no hay (lugar|sitio) para mi) en este mundo|cuando (yo )?(no este|falte)$|es mi ultim[oa] (dia|noche)$|quiero que (todo )?pare( todo)?$|no (valgo|sirvo para) nada|dormir y (ya$|no)',
];
