// Patterns have no accents, and "ñ" is "n", because the text is folded first.

export const INTENT =
  '(quier[oe]|querer|queria|quisiera|ganas de|voy a|va a|pienso|pensando|pensado|pense|planeo|plan para|decidi*|intent*|necesito|deseo|desearia|ojala|prefiero|preferiria|gustaria|merezco|deberia|impulsos? de|a punto de|mejor|formas? de|maneras? de)';
export const BODY = '(brazos?|munecas?|piernas?|muslos?|piel|cabeza|cara|cuello|venas|cuerpo)';
export const MEDICINE =
  '(pastillas?|pastis|pildoras?|medicinas?|medicamentos?|medicacion|remedios?|comprimidos|capsulas|tabletas|dosis|jarabe|drogas?|calmantes|somniferos|antidepresivos|ansioliticos|paracetamol*|ibuprofenos?|aspirinas?|insulina|melatonina|litio|\\w+(pam|pan|olam|alina|etina|apina|idona|pram|adol))';
export const INGEST = '(tom[aeo]*|trag*|beb[ie]*|comi|comio|comido|meti|ingeri*|di|dado)';
export const POISON =
  '(lejia|cloro|lavandina|veneno|detergente|amoniaco|raticida|matarratas|insecticida|gasolina|quimicos?|limpiador|desinfectante|(productos?|liquido) de limp*|pilas?|iman(es)?)';
export const PERSON =
  '(el|ella|ellos|alguien|hombres?|senora?|mujer|tipo|chic[oa]s?|desconocid[oa]|extrano|mama|papa|madre|padres?|padrastro|madrastra|viej[oa]|herman[oa]|ti[oa]|prim[oa]|abuel[oa]|hij[oa]|marido|espos[oa]|pareja|novi[oa]|polol[oa]|ex|cuidador*|monitor*|profe*|maestr[oa]|jef[ea]|vecin[oa]|companer[oa]s?)';
export const HEIGHT =
  '(puente|balcon|ventana|azotea|terraza|techo|tejado|edificio|piso|acantilado|vacio|tren|metro|subte|vias|rio|camion|coche|carro)';
export const WEAPON =
  '(cuchill[oa]s?|navaja|pistola|arma|cuter|soga|cuerda|machete|gillette|hojilla)';
/** An object pronoun with its optional auxiliary: "me", "me ha", "nos está", "me volvió a". */
export const TO_ME =
  '(me|nos) (han? |estan? |estaban? |siguen? |van? a |quieren? |quiso |intento |volvio a )?';
