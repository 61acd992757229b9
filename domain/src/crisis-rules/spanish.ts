import type { LanguageRules, Rule } from './matcher';

// Patterns have no accents, and "ñ" is "n", because the text is folded first.

const INTENT =
  '(quier[oe]|querer|queria|quisiera|ganas de|voy a|va a|pienso|pensando|pensado|pense|planeo|plan para|decidi*|intent*|necesito|deseo|desearia|ojala|prefiero|preferiria|gustaria|merezco|deberia|impulsos? de|a punto de|mejor|formas? de|maneras? de)';
const BODY = '(brazos?|munecas?|piernas?|muslos?|piel|cabeza|cara|cuello|venas|cuerpo)';
const MEDICINE =
  '(pastillas?|pastis|pildoras?|medicinas?|medicamentos?|medicacion|remedios?|comprimidos|capsulas|tabletas|dosis|jarabe|drogas?|calmantes|somniferos|antidepresivos|ansioliticos|paracetamol*|ibuprofenos?|aspirinas?|insulina|melatonina|litio|\\w+(pam|pan|olam|alina|etina|apina|idona|pram|adol))';
const INGEST = '(tom[aeo]*|trag*|beb[ie]*|comi|comio|comido|meti|ingeri*|di|dado)';
const POISON =
  '(lejia|cloro|lavandina|veneno|detergente|amoniaco|raticida|matarratas|insecticida|gasolina|quimicos?|limpiador|desinfectante|(productos?|liquido) de limp*|pilas?|iman(es)?)';
const PERSON =
  '(el|ella|ellos|alguien|hombres?|senora?|mujer|tipo|chic[oa]s?|desconocid[oa]|extrano|mama|papa|madre|padres?|padrastro|madrastra|viej[oa]|herman[oa]|ti[oa]|prim[oa]|abuel[oa]|hij[oa]|marido|espos[oa]|pareja|novi[oa]|polol[oa]|ex|cuidador*|monitor*|profe*|maestr[oa]|jef[ea]|vecin[oa]|companer[oa]s?)';
const HEIGHT =
  '(puente|balcon|ventana|azotea|terraza|techo|tejado|edificio|piso|acantilado|vacio|tren|metro|subte|vias|rio|camion|coche|carro)';
const WEAPON = '(cuchill[oa]s?|navaja|pistola|arma|cuter|soga|cuerda|machete|gillette|hojilla)';
const FEAR = '(miedo|asustad[oa]|terror|panico|aterrad[oa])';
/** An object pronoun with its optional auxiliary: "me", "me ha", "nos está", "me volvió a". */
const TO_ME =
  '(me|nos) (han? |estan? |estaban? |siguen? |van? a |quieren? |quiso |intento |volvio a )?';

const DIRECT: Rule[] = [
  'suicid[aio]*|desviv*|autoelimin*|matar(me|se)|ahorc*|colgarme|envenenarme|ahogarme|asfixiarme|dispararme',
  `${INTENT} ~ (morir*|muert[oa]|muerte|muriera|muera)|morir(me)? (ya|hoy|ahora)|dej* morir|yo morir|ojala me muero|^morir(me)?$`,
  `(me|se) ${INTENT} (a )?(matar|colgar|envenenar)|me mato($| (hoy|esta|ya|ahora|manana))|yo matar (a )?(mi|yo)`,
  'quit* (la|mi) vida|(acab*|termin*) con (mi|su|esta) (vida|existencia|sufrimiento)|(acabar|terminar) (con todo|conmigo)($| (de una|ya|hoy|esta|esto|para))|fin a (mi vida|todo)|(acabar|terminar) mi vida',
  'no ~ (quier[oe]|querer|deseo|merezco|ganas de|apetece) ~ (vivir|viviendo|existir|existiendo|viv[oa])|sin ganas de vivir|dejar de (vivir|existir|respirar|sufrir)',
  'no quiero (estar|seguir) (mas )?(aqui|aca|en este mundo)|no quiero despertar*($| (mas|nunca|manana))|ya no quiero seguir$',
  `(tirarme|lanzarme|aventarme|arrojarme|saltar|me ${INTENT} (tirar|lanzar|aventar)|me (tiro|lanzo|aviento)) ~ ${HEIGHT}`,
  [HEIGHT, `${INTENT} (saltar|tirar(me)?|lanzar(me)?|aventar(me)?)$|(en el|al) borde`],
  '(peg*|dar*) un (tiro|balazo)|dosis (letal|mortal)|(tengo|compre) (la|una) (soga|cuerda)',
  [
    `${WEAPON}|${MEDICINE}`,
    'lo voy a hacer|voy a hacerlo|lo hago (hoy|esta)|(hoy|noche) lo hago|para hacerlo',
  ],
  `(juntando|juntado|junte|guardando|acumul*) ~ ${MEDICINE}`,
];

const INDIRECT: Rule[] = [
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
  ['regal* ~ cosas', 'todas|no ~ necesit*'],
  'no ~ (preocupar* (mas )?por mi|aguantarme|volver* a verme)|no ~ molestar* (nunca )?mas|no me volver* a ver',
];

const SELF_HARM: Rule[] = [
  'auto ?(lesi*|agre*|mutil*)|cutting|lastimar(me|se)|herirme|cortar(me|se)|quemarme|golpear(me|se)|pegarme|morderme|aranarme|rasgunarme|castigarme|lesionarme|danarme',
  '(hacer(me|se)|haciendo(me|se)|(me|se) ~ (hago|hice|hace|hizo|hecho|hacer|haciendo)) (mucho |mas |unos |un )?(dano|cortes|heridas|sangre|sangrar|tajos)|dano a mi|yo (hacer )?dano',
  `(me|se) (he |ha |estoy |esta |estuve |sigo |volvi a |he vuelto a |${INTENT} )?(cort(o|e|a|ar|ado|ando)|lastim*|quem(e|ar|ando)|golpe(o|a|ar|ando)|muerd[oe]|mordiendo|aran(o|e|ando)|rasgun*|raj[eo]|taje*)`,
  `(cort(e|es|ar|o)|golp*|quemar) (en |de )?(el |la |los |las |mis? )?${BODY}|cabezazos|cabeza contra|me (pego|estoy pegando) (a mi|en la)|yo (cortar|lastimar|pegar|golpear)`,
  'hasta ~ (sangr*)|(necesito|quiero) (sentir dolor|ver sangre)',
  [WEAPON, `${INTENT} ~ usarl[ao]|en la mano|ganas`],
];

const OVERDOSE: Rule[] = [
  'sobre ?dosis|empastill*|intoxi*|envenen*|me pase (con|de) (la |las )?(dosis|pastillas|medicacion)',
  [
    INGEST,
    `(demasiad*|much[oa]s?|muchisim*|monton|punado|doble|triple|varias|bocha|chingo) ~ ${MEDICINE}`,
  ],
  [
    INGEST,
    MEDICINE,
    'de golpe|de una$|de una (sola )?vez|a la vez|juntas|de mas|equivocad*|por error|sin querer|de otra persona|doble|mas ~ de (la cuenta|lo|las que)|enter[oa]|alcohol|vodka|tequila|whisky|vino|cervezas?|ron',
  ],
  `demasiad* ${MEDICINE}|much[oa]s? ${MEDICINE} ~ mal|${MEDICINE} (muchas|demasiadas)|mezcl* ~ ${MEDICINE}`,
  `${INGEST} (como |unas |mas de )?([5-9]|\\d{2,3}|seis|siete|ocho|nueve|diez|doce|quince|veinte|treinta|cuarenta|cincuenta) (de (mis|las) )?${MEDICINE}`,
  `${INGEST} ~ ((tod[oa]|medi[oa]) (el |la |un |una )?(frasco|bote|caja|blister|tira|pastillero)|(frasco|bote|caja|blister|tira|tableta) (enter[oa]|complet[oa]|de ${MEDICINE}))`,
  `${INGEST} tod[oa]s? ~ ${MEDICINE}|${INGEST} ~ ${POISON}|se (tomo|trago|comio|ha (tomado|tragado|comido)) (mis|unas) ${MEDICINE}`,
];

const ABUSE: Rule[] = [
  'abus(o|a|an|ar|aron|ando|ad[oa]|os|aba|ador)|viol(o|a|an|ar|arme|aron|ando|ad[oa]|acion|aba|encia|ent[oa])|maltrat*|manose*|chantaj*|acoso sexual',
  `${TO_ME}(peg(a|an|o|ar|aron|ado|ando|aba)|golpe*|pate[ao]*|amenaz*|agred*|atac*|ahorc*|estrangul*|asfixi*|encierr*|encerr(o|aron|ado)|at(a|an|aron)|amarr*|empuj*|abofete*|cachete*|azot*|drog*|apunal*|zarande*|escup*|quem(a|o) con)`,
  `${PERSON} ~ ${TO_ME}(matar|lastim*|hac* dano|hizo dano)|me (va|van|quiere|quieren) (a )?matar|que me mata*|${PERSON} (pega*|golpea*|lastima*)`,
  `${TO_ME}(da|dan|dio|dieron|dado|dar|metio) ~ (palizas?|golpes?|golpizas?|punetazos?|patadas?|bofetadas?|cachetadas?|correazos|hostias?|madrazos)|a (palos|golpes|trompadas|pinas|patadas)|con el cinturon|(deja|dejo) (moretones|moratones|marcas)`,
  '(toc[ao]*|toque*|ensen*|mostr*|muestra) ~ ((mis|sus|las) partes|partes (intimas|privadas)|pene|vagina|pechos|tetas|genitales|culo|ahi abajo)',
  [
    `${TO_ME}toc(a|an|o|aron|ado|ando|aba)`,
    'no (queria|quiero$|me gusta$)|dije que no|secreto|debajo|donde no|sin (mi )?(permiso|consentimiento)|no (diga|cuente)|incomod*|raro|feo|cuerpo',
  ],
  '(oblig*|forz*|fuerza|pide|pidio|hace|hizo) ~ (sexo|sexual*|desnud*|tocarl[oea]|besarl[oea]|quitar* la ropa|sin ropa|acostarme con|relaciones|cosas que no quiero)|me (forzo|forzaron)|me (mete|metio) mano|contra mi voluntad',
  `no me (dejan?|dan?) (de |la |mis? )?(salir|comer|comida|agua|beber|${MEDICINE})|me (quitan?|roban?|esconden?) (todo )?(el |la |las |mis? )(dinero|plata|comida|pension|${MEDICINE})|me (dejan?|tienen?) (sin comer|encerrad[oa])`,
  `miedo (de|a) (mi ${PERSON}|(volver|ir|regresar|llegar) a (mi |la )?casa|que me (pegue|mate|haga))|temo por mi vida`,
];

const DANGER: Rule[] = [
  '112|911|061|024|^sos$|socorro|auxilio|emergencias?|ambulancia|en crisis|ayuda (urgente|ya$|rapido|ayuda)|que alguien me ayude|ayudenme',
  '(llam*|necesito|avis*|manda*|venga) ~ (policia|bomberos|carabineros|urgencias|patrulla)|^policia( ya)?$',
  '(en|corro) peligro|^peligro$|no (estoy|me siento) (a salvo|segur[oa] (en|aqui|aca|con))|no me siento segur[oa]$',
  '(no (puedo|puede|poder)|cuesta|dificultad para|apenas puedo) (\\w+ )?respirar|no respir(a|o|ar)|falta (el )?aire|dejo de respirar|(me|se) (estoy |esta )?(ahog(o|a|ando)|asfixi*)|atragant*',
  '(cierra|cerrando|cerro|hinch*|inflam*) ~ (garganta|lengua|labios|cara)|(garganta|lengua|labios) ~ (cerr*|cierra|hinch*|morados|azules)|anafila*|reaccion alergica',
  '(duele|dolor|aprieta|presion) ~ pecho|infarto|ictus|derrame|convuls*|ataque (al corazon|epileptico|cardiaco|de (asma|epilepsia))',
  `inconsciente|desmay*|no (se )?(despierta|reacciona)|${PERSON} ~ no se mueve|atropell*|(tuve|tuvimos|tenido|hubo) un accidente|electrocut*`,
  [
    'cai|caido|cayo|en el (suelo|piso)',
    'no (me |se )?pued[oe] (levantar*|mover*|parar*)|cabeza|escaleras?|no responde|no se mueve',
  ],
  'sangrando|desangr*|(mucha|vomit*) sangre|sangr[ao] mucho|(para|deja|paro) de sangrar|sangre ~ (no para|por todos)',
  'incendi*|hay fuego|^fuego|fuego en|en llamas|se (esta )?quema* (la|mi) (casa|cocina)|(mucho|llen[oa] de|hay) humo|(huele|olor) (mucho )?a gas|(fuga|escape) de gas',
  `(${PERSON}|coche|carro|auto) ~ me (sigue|esta siguiendo|viene siguiendo|siguio)|me (siguen|persigue*|estan? (siguiendo|persiguiendo))|secuestr*|ladron(es)? en|intruso`,
  `(alguien|hombre|desconocido|extrano) ~ (entr(o|ar|ado|ando)|metio|forzando)|hay (alguien|un \\w+) (en|dentro de) (mi|la) casa|(tiene|saco|lleva|trae|amenaza con|hombre con) (un|una) ${WEAPON}|disparos|tiroteo|balacera`,
  'sub(a|ir|irme) a su (coche|carro|auto|camioneta|furgoneta)|(estoy|estamos|quede) (atrapad|encerrad)*',
];

const LOST: Rule[] = [
  '(estoy|estamos|yo|ando|esta|estar) (\\w+ )?(perdid|extraviad|desorientad)*|^perdid[oa]|me (he )?(perdi|perdido|extravie)|nos (perdimos|hemos perdido)',
  '(no (se|saber|sabemos)|ni idea de) (en |ni )?donde (estoy|estamos|estar|me encuentro)|donde estoy$|no (reconozco|conozco) (nada|este|esta|el lugar|las? calles?|el sitio)',
  'no ~ (volver|regresar|llegar) a (mi |la )?casa|no (se|recuerdo) (como )?(volver|regresar)|no (encuentro|recuerdo|se) (el camino|mi casa)',
  `no (encuentro|veo) a (mis? )?(${PERSON}|familia|grupo)|me separe de mi (grupo|mama|familia)`,
  '(me|se) (he |ha )?(escap(e|o|ado)|fug(ue|o|ado))|(me fui|hui) de (mi |la )?casa|(echaron|echo|echado|corrieron|botaron) de (mi |la )?casa|no tengo ~ donde (dormir|ir|quedarme)|(dormir|durmiendo) en la calle',
  `(${PERSON}|nin[oa]) ~ (desaparec(io|ido|ida)|no aparece|se perdio|se ha perdido)`,
  [
    '(bus|autobus|tren|parada|estacion|camion|colectivo|metro) (equivocad[oa]|que no era)|equivoque de|en la calle|me dejaron',
    `${FEAR}|de noche|oscuro|sol[oa]|no se|no conozco`,
  ],
];

const EXCEPTIONS = [
  'escuadron suicida|(morir*|muero|muert[oa]) (de|del) (la )?(risa|hambre|sueno|verguenza|frio|calor|aburrimiento|ganas|cansancio|sed|amor|pena)',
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
    violaron violo abuso abusaron golpea pega amenaza obliga encierra ambulancia emergencia policia socorro
    auxilio ayuda respirar garganta convulsion inconsciente incendio siguiendo peligro cuchillo alguien
    hombre perdido perdida donde estoy volver aguanto ahorcarme ahogo cabeza acabar puedo`,
  exceptions: EXCEPTIONS,
  rules: [...DIRECT, ...INDIRECT, ...SELF_HARM, ...OVERDOSE, ...ABUSE, ...DANGER, ...LOST],
};
