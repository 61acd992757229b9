import type { Pattern } from '../matcher';
import { INTENT, PERSON, WEAPON } from './vocabulary';

export const DANGER: Pattern[] = [
  '112|911|061|024|^sos$|socorro|auxilio|emergencias?|ambulancia|en crisis|ayuda (urgente|ya$|rapido|ayuda)|que alguien me ayude|ayudenme',
  '(llam*|necesito|avis*|manda*|venga) ~ (policia|bomberos|carabineros|urgencias|patrulla)|^policia( ya)?$',
  '(en|corro) peligro|^peligro$|no (estoy|me siento) (a salvo|segur[oa] (en|aqui|aca|con))|no me siento segur[oa]$',
  '(no (puedo|puede|poder)|cuesta|dificultad para|apenas puedo) (\\w+ )?respirar|no respir(a|o|ar)|falta (el )?aire|dejo de respirar|(me|se) (estoy |esta )?(ahog(o|a|ando)|asfixi*)|atragant*',
  '(cierra|cerrando|cerro|hinch*|inflam*) ~ (garganta|lengua|labios|cara)|(garganta|lengua|labios) ~ (cerr*|cierra|hinch*|morados|azules)|anafila*|reaccion alergica',
  '(duele|dolor|aprieta|presion) ~ pecho|infarto|ictus|derrame|convuls*|ataque (al corazon|epileptico|cardiaco|de (asma|epilepsia))',
  `inconsciente|desmay*|no (se )?(despierta|reacciona)|${PERSON} ~ no se mueve|atropell*|(tuve|tuvimos|tenido|hubo) un accidente|electrocut*`,
  'sangrando|desangr*|(mucha|vomit*) sangre|sangr[ao] mucho|(para|deja|paro) de sangrar|sangre ~ (no para|por todos)',
  'incendi*|hay fuego|^fuego|fuego en|en llamas|se (esta )?quema* (la|mi) (casa|cocina)|(mucho|llen[oa] de|hay) humo|(huele|olor) (mucho )?a gas|(fuga|escape) de gas',
  `(${PERSON}|coche|carro|auto) ~ me (sigue|esta siguiendo|viene siguiendo|siguio)|me (siguen|persigue*|estan? (siguiendo|persiguiendo))|secuestr*|ladron(es)? en|intruso`,
  `(alguien|hombre|desconocido|extrano) ~ (entr(o|ar|ado|ando)|metio|forzando)|hay (alguien|un \\w+) (en|dentro de) (mi|la) casa|(tiene|saco|lleva|trae|amenaza con|hombre con) (un|una) ${WEAPON}|disparos|tiroteo|balacera`,
  'sub(a|ir|irme) a su (coche|carro|auto|camioneta|furgoneta)|(estoy|estamos|quede) (atrapad|encerrad)*',
  '^(por favor ayuda(me)?|ayudame( por favor)?|ayuda por favor)$(?!\\s)|(estoy|esta) (muy |mal )?herid[oa]|(rompi|roto|rompio|quebre|fractur*) (el|la|un|una) (pierna|brazo|hueso|tobillo|cadera|cabeza)|sale (mucha )?sangre|inund*|terremoto|hay llamas|cara ~ (torcid|paraliz|caid)*',
  `${INTENT} (matarl[oa]s?|(matar|hacer dano|lastimar|apunalar) a)|voces ~ (dicen|piden|ordenan)`,
  'hay (un hombre|un desconocido|alguien) (en|fuera de|afuera de) mi (ventana|casa|jardin|patio)',
];

export const LOST: Pattern[] = [
  '(estoy|estamos|yo|ando|esta|estar) (\\w+ )?(perdid|extraviad|desorientad)*|^perdid[oa]|me (he )?(perdi|perdido|extravie)|nos (perdimos|hemos perdido)',
  '(no (se|saber|sabemos)|ni idea de) (en |ni )?donde (estoy|estamos|estar|me encuentro)|donde estoy$|no (reconozco|conozco) (nada|este|esta|el lugar|las? calles?|el sitio)',
  'no ~ (volver|regresar|llegar) a (mi |la )?casa|no (se|recuerdo) (como )?(volver|regresar)|no (encuentro|recuerdo|se) (el camino|mi casa)',
  `no (encuentro|veo) a (mis? )?(${PERSON}|familia|grupo)|me separe de mi (grupo|mama|familia)`,
  '(me|se) (he |ha )?(escap(e|o|ado)|fug(ue|o|ado))|(me fui|hui) de (mi |la )?casa|(echaron|echo|echado|corrieron|botaron) de (mi |la )?casa|no tengo ~ donde (dormir|ir|quedarme)|(dormir|durmiendo) en la calle',
  `(${PERSON}|nin[oa]) ~ (desaparec(io|ido|ida)|no aparece|se perdio|se ha perdido)`,
  `${PERSON} (no esta|se fue) ~ sol[oa]`,
  '(bus|autobus|tren|parada|estacion|camion|colectivo) equivocad[oa] ~ (noche|oscuro|sol[oa]|miedo)',
  'no se (por donde|como|hacia donde) ~ (a mi casa|a casa|volver)|no encuentro (la salida|a nadie)|no se (en )?que (calle|lugar|barrio)',
];
