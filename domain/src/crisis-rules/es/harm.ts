import type { Rule } from '../matcher';
import { BODY, INGEST, INTENT, MEDICINE, PERSON, POISON, TO_ME, WEAPON } from './vocabulary';

export const SELF_HARM: Rule[] = [
  'auto ?(lesi*|agre*|mutil*)|cutting|lastimar(me|se)|herirme|cortar(me|se)|quemarme|golpear(me|se)|pegarme|morderme|aranarme|rasgunarme|castigarme|lesionarme|danarme',
  '(hacer(me|se)|haciendo(me|se)|(me|se) ~ (hago|hice|hace|hizo|hecho|hacer|haciendo)) (mucho |mas |unos |un )?(dano|cortes|heridas|sangre|sangrar|tajos)|dano a mi|yo (hacer )?dano',
  `(me|se) (he |ha |estoy |esta |estuve |sigo |volvi a |he vuelto a |${INTENT} )?(cort(o|e|a|ar|ado|ando)|lastim*|quem(e|ar|ando)|golpe(o|a|ar|ando)|muerd[oe]|mordiendo|aran(o|e|ando)|rasgun*|raj[eo]|taje*)`,
  `(cort(e|es|ar|o)|golp*|quemar) (en |de )?(el |la |los |las |mis? )?${BODY}|cabezazos|cabeza contra|me (pego|estoy pegando) (a mi|en la)|yo (cortar|lastimar|pegar|golpear)`,
  'hasta ~ (sangr*)|(necesito|quiero) (sentir dolor|ver sangre)',
  [WEAPON, `${INTENT} ~ usarl[ao]|en la mano|ganas`],
  `(me (arranc|clav|pellizc|pinch)[oe]|arrancarme|clavarme) ~ (pelo|piel|unas|${BODY}|${WEAPON}|agujas?)|(volvi a usar|use|saque) (la|el) (cuchilla|cuter|navaja)|(punetazos?|golpes?) (a|contra) la pared`,
  [
    'rasc*|rasque|mord*|cortes?|heridas?|golpe*|quemaduras?',
    'sangr*|profund*|no puedo parar|a proposito|aposta|adrede|merezco|hacerme',
  ],
];

export const OVERDOSE: Rule[] = [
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
  `${INGEST} (las?|los|el) ${MEDICINE} de mi ${PERSON}|\\d\\d ${MEDICINE}|${MEDICINE} tod[oa]s$`,
  [MEDICINE, '(frasco|bote|caja|blister) (esta )?(vaci|enter)[oa]|(dos|tres) veces (por|sin)'],
  [
    'tome|tomado|trague',
    MEDICINE,
    'mare*|vomit*|corazon|tiemblo|borroso|ronchas|(siento|encuentro) (muy )?(mal|rar[oa]|fatal)',
  ],
];

export const ABUSE: Rule[] = [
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
  `${TO_ME}(pellizc(a|an)|madre*|(jal|tir)(a|an|o|aron) (del|el) (pelo|cabello)|(tira|lanza|avienta|tiro|lanzo) cosas|sac* la (chucha|cresta|mugre)|faj(a|o))`,
  `${PERSON} ~ (se (mete|metio) (en|a) mi cama|me (hace|hizo) cosas|me (graba|espia))|no me dejan? (ir al bano|dormir|ver a|llamar)|nadie me (va a creer|creera)|nuestro secreto`,
  [
    PERSON,
    'si (lo )?(cuento|digo algo|hablo|dejo)$|que no (se lo |le |lo )?(diga|cuente)|moreton*|moraton*|ojo morado|borrach[oa] y|con (un|el|la) (palo|cable|correa|cigarro)',
  ],
];
