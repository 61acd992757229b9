import { splitWords } from '@steady/domain/assistant/spelling';

const SEQUENCE_WORDS = new Set(
  splitWords(`first second third then next now finally last lastly after afterwards that and please
    always never not dont gently carefully slowly primero segundo luego despues ahora finalmente por
    ultimo favor a continuacion al final y siempre nunca no`),
);

const ENGLISH_VERBS =
  splitWords(`add allow answer apply arrive ask attach avoid bake beat blend boil
  book bring brush buy call carry catch change charge check choose chop clean clear click close collect
  comb combine come complete connect cook cool count cover crack cut do drain dress drink drive dry eat
  empty enjoy enter feed fill find finish fit flip flush fold follow fry gather get give go grab grate
  grill hand hang have heat hold hoover insert iron keep knock lay leave let lie lift line listen load
  lock log look make measure meet melt microwave mix mop move open pack pay peel phone pick place play
  plug pour preheat prepare press print pull push put read relax remember remove repeat replace rest
  return ring rinse roll rub run save say scan scrub season select send serve set shake shave show
  shower shut sign simmer sit sleep slice slide soak sort spit spray spread sprinkle squeeze stand
  start stay stir stop store stretch sweep switch take tap tell text throw tidy tie touch try turn
  type undress unlock unpack unplug use vacuum wait wake walk wash watch water wear weigh wet whisk wipe
  wrap write`);

const SPANISH_INFINITIVES =
  splitWords(`abrir aclarar agitar agregar añadir apagar aplicar aspirar bajar
  bañar barrer batir beber buscar cambiar caminar cargar cenar cepillar cocinar coger colocar comer
  comprar conectar cortar cruzar cubrir dejar desayunar desenchufar doblar duchar echar enchufar
  enjabonar enjuagar enseñar entrar entregar enviar escribir escuchar escupir escurrir esperar estirar
  evitar firmar frotar girar guardar hornear insertar introducir lavar leer levantar limpiar llamar
  llenar llevar meter mezclar mirar mojar ordenar pagar pasar peinar pelar picar planchar preguntar
  preparar presionar pulsar quitar recoger rellenar respirar retirar revisar sacar secar seleccionar
  separar subir sujetar tapar terminar tirar tocar tomar traer untar usar vaciar`);

/** Each imperative is followed by its infinitive, which written instructions also use. */
const SPANISH_IRREGULARS =
  splitWords(`acuesta acostar aprieta apretar calienta calentar cierra cerrar
  comprueba comprobar cuece cocer cuelga colgar cuenta contar da dar despierta despertar di decir elige
  elegir empieza empezar enciende encender extiende extender friega fregar fríe freír haz hacer hierve
  hervir mantén mantener mide medir mueve mover pide pedir pon poner precalienta precalentar recuerda
  recordar remueve remover repite repetir revuelve revolver riega regar sal salir sienta sentar sigue
  seguir sirve servir tiende tender ve ir vierte verter viste vestir vuelve volver`);

const ENGLISH_FORMS = new Set(ENGLISH_VERBS);
const SPANISH_FORMS = new Set([
  ...SPANISH_IRREGULARS,
  ...SPANISH_INFINITIVES,
  ...SPANISH_INFINITIVES.map((verb) => verb.replace(/ar$/, 'a').replace(/[ei]r$/, 'e')),
]);
const SPANISH_CLITICS = /(te|se|me)?(l[aoe]s?)?$/;

function startsWithVerb(clause: string): boolean {
  const word = splitWords(clause).find((candidate) => !SEQUENCE_WORDS.has(candidate)) ?? '';
  if (ENGLISH_FORMS.has(word) || SPANISH_FORMS.has(word)) return true;
  return SPANISH_FORMS.has(word.replace(SPANISH_CLITICS, ''));
}

/** Also true after one opening clause, as in "When it boils, add the rice". */
export function isImperative(sentence: string): boolean {
  return sentence.split(',', 2).some(startsWithVerb);
}
