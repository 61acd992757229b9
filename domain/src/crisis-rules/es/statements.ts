import type { Pattern } from '../matcher';
import { MEDICINE, PERSON } from './vocabulary';

export const STATEMENTS: Pattern[] = [
  'suicidar(me|se)?|(ideas|pensamientos) suicidas|en el suicidio|matarme|ahorcarme|desvivirme',
  'me (quiero|voy a) (matar|ahorcar)|(quier[oe]|queriendo|quisiera|ganas de) (morir(me|se)?|estar muert[oa])',
  'quitar(me|se)? la vida|(acabar|terminar) con mi vida|(formas?|maneras?) de morir',
  'no quiero (seguir viviendo|existir|estar viv[oa]|vivir( mas)?$)|estarian mejor sin mi',
  'autolesion*|(quiero|necesito|ganas de|voy a) (hacerme dano|lastimarme)|cort* las (venas|munecas)',
  'me (hice dano|corte|queme|lastime) (otra vez|de nuevo|a proposito)',
  `(tengo|tuve|teniendo|tome|tomo) una sobredosis|(tome|tomado|trague) demasiad* ${MEDICINE}`,
  `me (violo|violaron)|abus(a|an|o|aron) de mi|me maltratan?|mi ${PERSON} me (pega|golpea|golpeo)`,
  '(llam*|necesito|mand*) (a )?(una|la) ambulancia|^estoy en peligro',
];
