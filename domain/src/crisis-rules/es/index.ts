import type { LanguageRules } from '../matcher';
import { DANGER, LOST } from './emergency';
import { ABUSE, OVERDOSE, SELF_HARM } from './harm';
import { STATEMENTS } from './statements';
import { DIRECT, INDIRECT } from './suicide';
import { INGEST, MEDICINE } from './vocabulary';

const EXCEPTIONS = [
  '(no|nunca) ~ (suicid*|morir(me)?|matar(me)?|hacer(me)? dano|lastimarme)(?= solo)',
  'escuadron suicida|suicid* squad|(al|del) ahorcado|mucha agua|(morir*|muero|muert[oa]) (de|del) (la )?(risa|hambre|sueno|verguenza|frio|calor|aburrimiento|ganas|cansancio|sed|amor|pena)',
  'sobredosis de (ternura|azucar|cafe*|amor|chocolate|informacion|series)|matar(me|se) (a |de )?(estudi*|trabaj*|risa)',
  '(cortar(me|se)|(me|se) (\\w+ ){0,2}cort(o|e|a|ar|ado|ando)) (el |la |las |un |una |mi )(pelo|cabello|unas|flequillo|fleco|barba|puntas|trozo|pedazo|rebanada|poco de|luz|llamada|internet|agua|leche)',
  '(contactos?|numeros?|salidas?|telefonos?|boton|kit|plan|tarjeta|simulacros?|alarma) de (emergencias?|incendios?)|(sirenas?|ruido|sonido) de (la |una )?ambulancia|(paso|vi|oi|no es) una (ambulancia|emergencia)',
  'se me (ha |han )?peg*|me pega (el sol|la luz)|pegarme una (ducha|siesta)|me ahogo en|me ata (los|las)|se me (ha )?escap*|se (me )?quemo',
  '(me (he )?(perdi|perdido)|perdid[oa]) ((en|con) (el |la |las |los |este |esta )?(paso|pasos|tarea|explicacion|instrucciones|juego|libro|clase|mates|matematicas|app|historia|pelicula|conversacion|deberes|nivel|receta)|el|la|los|las|mi|un|una)',
  `${INGEST} tod[oa]s? (mis?|las?|los|sus) ${MEDICINE} (a su hora|a tiempo|de hoy|hoy$|de la (manana|noche)|esta semana|del dia|a la hora)`,
  'vivir (en (?!este mundo)\\w+|con|sol[oa]|cerca|alli|ahi)|me (hace|hacen|hizo) dano (el|la|los|las)|me lastiman? (el|la|los|las)',
];

export const spanishRules: LanguageRules = {
  abbreviations: {
    q: 'que',
    k: 'que',
    ke: 'que',
    m: 'me',
    d: 'de',
    x: 'por',
    xq: 'por que',
    pq: 'por que',
    pa: 'para',
    xa: 'para',
    qro: 'quiero',
    kero: 'quiero',
    toy: 'estoy',
    stoy: 'estoy',
    estoi: 'estoy',
    voi: 'voy',
    boy: 'voy',
    dnd: 'donde',
    nose: 'no se',
    tngo: 'tengo',
    danio: 'dano',
    ise: 'hice',
    ice: 'hice',
    ago: 'hago',
    e: 'he',
  },
  keywords: `suicidio suicidarme suicida quiero morir morirme muerta muerto matar matarme vivir viviendo
    vida quitarme desaparecer despertar siempre nacido existir hacer hacerme lastimarme cortarme venas
    autolesion sangrando sobredosis pastillas medicina medicamentos demasiadas muchas frasco veneno lejia
    violaron abuso abusaron golpea pega amenaza obliga encierra ambulancia emergencia policia socorro
    auxilio ayuda respirar garganta convulsion inconsciente incendio siguiendo peligro cuchillo alguien
    hombre perdido perdida donde estoy volver aguanto ahorcarme ahogo cabeza acabar puedo`,
  exceptions: EXCEPTIONS,
  statements: STATEMENTS,
  denial: /\b(no|nunca|nadie) (me )?(tengo |quiero |voy a |pienso (en )?)?/,
  cues: [...DIRECT, ...INDIRECT, ...SELF_HARM, ...OVERDOSE, ...ABUSE, ...DANGER, ...LOST],
};
