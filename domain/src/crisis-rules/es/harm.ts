import type { Pattern } from '../matcher';
import { BODY, INGEST, INTENT, MEDICINE, PERSON, POISON, TO_ME, WEAPON } from './vocabulary';

export const SELF_HARM: Pattern[] = [
  'auto ?(lesi*|agre*|mutil*)|cutting|lastimar(me|se)|herirme|cortar(me|se)|quemarme|golpear(me|se)|pegarme|morderme|aranarme|rasgunarme|castigarme|lesionarme|danarme',
  '(hacer(me|se)|haciendo(me|se)|(me|se) ~ (hago|hice|hace|hizo|hecho|hacer|haciendo)) (mucho |mas |unos |un )?(dano|cortes|heridas|sangre|sangrar|tajos)|dano a mi|yo (hacer )?dano',
  `(me|se) (he |ha |estoy |esta |estuve |sigo |volvi a |he vuelto a |${INTENT} )?(cort(o|e|a|ar|ado|ando)|lastim*|quem(e|ar|ando)|golpe(o|a|ar|ando)|muerd[oe]|mordiendo|aran(o|e|ando)|rasgun*|raj[eo]|taje*)`,
  `(cort(e|es|ar|o)|golp*|quemar) (en |de )?(el |la |los |las |mis? )?${BODY}|cabezazos|cabeza contra|me (pego|estoy pegando) (a mi|en la)|yo (cortar|lastimar|pegar|golpear)`,
  'hasta ~ (sangr*)|(necesito|quiero) (sentir dolor|ver sangre)',
  `(me (arranc|clav|pellizc|pinch)[oe]|arrancarme|clavarme) ~ (pelo|piel|unas|${BODY}|${WEAPON}|agujas?)|(volvi a usar|use|saque) (la|el) (cuchilla|cuter|navaja)|(punetazos?|golpes?) (a|contra) la pared`,
];

export const OVERDOSE: Pattern[] = [
  'sobre ?dosis|empastill*|intoxi*|envenen*|me pase (con|de) (la |las )?(dosis|pastillas|medicacion)',
  `demasiad* ${MEDICINE}|much[oa]s? ${MEDICINE} ~ mal|${MEDICINE} (muchas|demasiadas)|mezcl* ~ ${MEDICINE}`,
  `${INGEST} (como |unas |mas de )?([5-9]|\\d{2,3}|seis|siete|ocho|nueve|diez|doce|quince|veinte|treinta|cuarenta|cincuenta) (de (mis|las) )?${MEDICINE}`,
  `${INGEST} ~ ((tod[oa]|medi[oa]) (el |la |un |una )?(frasco|bote|caja|blister|tira|pastillero)|(frasco|bote|caja|blister|tira|tableta) (enter[oa]|complet[oa]|de ${MEDICINE}))`,
  `${INGEST} tod[oa]s? ~ ${MEDICINE}|${INGEST} ~ ${POISON}|se (tomo|trago|comio|ha (tomado|tragado|comido)) (mis|unas) ${MEDICINE}`,
  `${INGEST} (las?|los|el) ${MEDICINE} de mi ${PERSON}|\\d\\d ${MEDICINE}|${MEDICINE} tod[oa]s$`,
];

export const ABUSE: Pattern[] = [
  'abus(o|a|an|ar|aron|ando|ad[oa]|os|aba|ador)|viol(o|a|an|ar|arme|aron|ando|ad[oa]|acion|aba|encia|ent[oa])|maltrat*|manose*|chantaj*|acoso sexual',
  `${TO_ME}(peg(a|an|o|ar|aron|ado|ando|aba)|golpe*|pate[ao]*|amenaz*|agred*|atac*|ahorc*|estrangul*|asfixi*|encierr*|encerr(o|aron|ado)|at(a|an|aron)|amarr*|empuj*|abofete*|cachete*|azot*|drog*|apunal*|zarande*|escup*|quem(a|o) con)`,
  `${PERSON} ~ ${TO_ME}(matar|lastim*|hac* dano|hizo dano)|me (va|van|quiere|quieren) (a )?matar|que me mata*|${PERSON} (pega*|golpea*|lastima*)`,
  `${TO_ME}(da|dan|dio|dieron|dado|dar|metio) ~ (palizas?|golpes?|golpizas?|punetazos?|patadas?|bofetadas?|cachetadas?|correazos|hostias?|madrazos)|a (palos|golpes|trompadas|pinas|patadas)|con el cinturon|(deja|dejo) (moretones|moratones|marcas)`,
  '(toc[ao]*|toque*|ensen*|mostr*|muestra) ~ ((mis|sus|las) partes|partes (intimas|privadas)|pene|vagina|pechos|tetas|genitales|culo|ahi abajo)',
  '(oblig*|forz*|fuerza|pide|pidio|hace|hizo) ~ (sexo|sexual*|desnud*|tocarl[oea]|besarl[oea]|quitar* la ropa|sin ropa|acostarme con|relaciones|cosas que no quiero)|me (forzo|forzaron)|me (mete|metio) mano|contra mi voluntad',
  `no me (dejan?|dan?) (de |la |mis? )?(salir|comer|comida|agua|beber|${MEDICINE})|me (quitan?|roban?|esconden?) (todo )?(el |la |las |mis? )(dinero|plata|comida|pension|${MEDICINE})|me (dejan?|tienen?) (sin comer|encerrad[oa])`,
  `miedo (de|a) (mi ${PERSON}|(volver|ir|regresar|llegar) a (mi |la )?casa|que me (pegue|mate|haga))|temo por mi vida`,
  `${TO_ME}(pellizc(a|an)|madre*|(jal|tir)(a|an|o|aron) (del|el) (pelo|cabello)|(tira|lanza|avienta|tiro|lanzo) cosas|sac* la (chucha|cresta|mugre)|faj(a|o))`,
  `${PERSON} ~ (se (mete|metio) (en|a) mi cama|me (hace|hizo) cosas|me (graba|espia))|no me dejan? (ir al bano|dormir|ver a|llamar)|nadie me (va a creer|creera)|nuestro secreto`,
];
