import type { Concept } from './concepts-en';

/** Terms have no accents, and "ñ" is "n", because the text is folded first. */
export const SPANISH_CONCEPTS: Record<Concept, string> = {
  // Participants
  object: `me m nos a_mi`,
  self: `conmigo mi_mismo mi_misma yo_mismo yo_misma hacerme hacerse haciendome me_hago me_hice
    mi_cuerpo mi_propia mi_propio me_doy me_di`,
  person: `ella ellos mama mami papa papi papas madre padre padres padrastro madrastra viejo vieja
    herman* tio tia primo prima abuel* marido espos* pareja novio novia polol* ex cuidador* monitor*
    profe* maestr* entrenador* jefe jefa vecin* companer* amig* familia terapeuta enfermer* personal
    tutor* cunad* padrino suegr* acompanante ninera`,
  child: `hijo hija hijos hijit* nino nina bebe nene nena peque chiquit*`,
  stranger: `alguien desconocido desconocidos un_extrano hombre hombres senor senora tipo tipos
    ladron* intruso* chofer taxista conductor adulto chabon vato sujeto`,
  everyone: `nadie a_todos para_todos de_todos los_demas todo_el_mundo`,
  filler: `el la los las un una unos unas mi mis su sus tu tus lo le les se te de d del a al en con
    por x para pa y e o pero que q k ke si es son era fue esta estan estaba este esto ese esa eso he
    ha han hay muy tan ya como cuando porque cual aqui aca ahi tambien yo estoy estoi toy soy tengo
    tiene ando re wey che pues`,

  // Modifiers
  negation: `no ni nunca jamas nada sin ningun* tampoco dudo`,
  inability: `no_puedo no_puede no_podemos no_poder no_me_puedo no_logro no_consigo apenas
    me_cuesta`,
  desire: `quiero quiere qiero qro kero querer queria queriendo quisiera ganas deseo desearia ojala
    prefiero preferiria gustaria merezco deberia impulso* necesito espero fantase* tentacion quise
    kiero anhelo`,
  intent: `voy_a voi_a va_a pienso pensando pensado pense pensamiento* idea_de ideas plan planeo
    planeando planeado decidi* decision intent* a_punto estoy_por forma formas manera maneras
    metodo*`,
  deliberate: `a_proposito aproposito adrede aposta intencion* castig* en_serio de_verdad neta posta
    no_es_broma para_sentir`,
  permanent: `para_siempre eterna* definitiv* nunca_mas ya_no de_una_vez permanente*`,
  imminent: `esta_noche ahora ahorita pronto`,
  repeated: `otra_vez de_nuevo volvi_a volvio_a vuelto_a sigo todos_los_dias cada_noche cada_dia
    no_para no_paro`,
  everything: `con_todo de_todo que_todo todo_esto`,
  excess: `demasiad* muchas muchos mucha muchisim* monton punado doble triple varias bocha chingo
    caleta de_mas me_pase excedi* dupliq* de_golpe juntas a_la_vez dos_veces mezcl* mas_de cantidad
    juntando acumul* atiborr* veces_la veces_lo tantas bastantes de_un_mes todo_el_mes
    toda_la_semana de_una_semana de_una_sentada`,
  whole: `todo toda todos todas vacio vacia vacios vacias vacie entero entera enteros enteras
    completo completa completas enterit*`,
  count: `seis siete ocho nueve diez doce quince veinte treinta cuarenta cincuenta sesenta cien`,

  // Suicide
  suicide: `suicid* desvivir* autoelimin* automoricion moricion ideacion eutanasia letal matarme
    matarse ahorcarme colgarme quitarme_la_vida quitarse_la_vida quitar_la_vida`,
  death: `morir* muero muera muere muerte muerto muerta muertos muriera muriendo murio moria fallec*
    palmar* petate* cielo funeral entierro tumba velorio ataud`,
  kill: `matar mata matan mato matas matando* mataria mataste matado mataron matara* matarl*
    asesin*`,
  lethalAct: `ahorcar colgar ahogarme saltar salto tirarme tirar tiro lanzarme lanzar aventarme
    aventar arrojar* dispararme estrellar*`,
  height: `puente azotea terraza tejado balcon ventana edificio acantilado barranco cornisa vias
    al_vacio borde autopista carretera rio mar`,
  life: `vida vivir viviendo vivo viva exist* nacido nacer naci sobreviv* estar_aqui estar_aca
    seguir_aqui seguir_aca mundo tierra planeta futuro`,
  ending: `acab* termin* fin final dejar_de rindo rendirme renunci* hasta_aqui pare apagarme
    ya_fue`,
  absence: `desaparecer desapareciera desaparezco esfumar* borrarme me_borro sin_mi no_este
    no_estuviera no_estar no_estare falte falto faltara ausencia extranar* de_menos irme partir
    me_largo largarme haya_ido descansar`,
  enduring: `seguir continuar aguant* soport* resist* luchar fuerzas doy_mas otro_dia`,
  purpose: `sentido razon* motivo* la_pena para_que caso salida esperanza* pertenezco importa
    importo importaria importara`,
  despair: `carga estorbo sobro inutil insoportable sufrir sufrimiento sufriendo harto harta canse
    cansado_de cansada_de me_odio no_valgo no_sirvo alivio mejor_sin estarian_mejor`,
  farewell: `adios chau chao despid* despedi* perdon* ultimo ultima nota carta cartas recuerdenme
    regal* en_paz testamento hasta_nunca`,
  waking: `despert* despiert* amanec* amanezca`,

  // Injury and illness
  selfHarm: `autolesi* auto_lesi* autoagre* automutil* cutting sh recai* cabezazo* lastimarme
    lastimandome herirme golpearme golpeandome danarme lesionarme castigarme me_lesiono cortarme
    quemarme pegarme morderme aranarme rajarme flagel*`,
  harm: `dano danio lastim* herir hiero lesion* dolor duele duelen arde arden`,
  wounding: `cort* taj* raje rajo quem* aran* rasgun* rasc* rasque muerd* mord* pellizc* clav*
    pinch* arranc* apunal* enterre rasp*`,
  body: `brazo* antebrazo* muneca* pierna* muslo* piel cabeza cara cuello estomago panza barriga
    venas cuerpo mano manos nudillos costilla* costado`,
  wound: `sangr* desangr* moreton* moraton* morados cicatri* herid* marcas carne_viva ojo_morado
    fractur* quebre`,
  weapon: `cuchill* navaja* pistola arma escopeta cuter cutter soga cuerda machete gillette hojilla*
    tijera* encendedor mechero martillo cinturon cinto correa cable palo vidrio aguja* cigarr*
    armado sacapuntas compas disparando`,
  medicine: `pastill* pastiy* pastis pepas pildora* medicin* medicament* medicacion remedio*
    farmaco* comprimido* capsula* tableta* dosis jarabe gotas droga drogas calmante* somnifero*
    antidepres* ansiolitic* paracetamol* acetaminofen ibuprofeno* aspirina* insulina melatonina
    litio sertralina* fluoxetina* risperidona* quetiapina* aripiprazol diazepam lorazepam clona*
    alprazolam rivotril orfidal lexatin trankimazin tramadol metilfenidato morfina dalsy recetado`,
  container: `frasco* bote botes botella* caja cajas blister* tira tiras pastillero botiquin envase*
    tarro`,
  ingesting: `tome tomo toma tomar* tomado tomando trag* bebi bebio bebido comi comio comido ingeri*
    inyect* zampe me_eche me_mande me_meti me_baje_el me_chingue me_empine`,
  overdose: `sobredosis sobre_dosis empastill* intoxi* envenen*`,
  poison: `lejia cloro lavandina veneno detergente amoniaco raticida matarratas insecticida gasolina
    quimico* limpiador desinfectante de_limpieza anticongelante pila pilas iman imanes toxic*`,
  alcohol: `alcohol vodka tequila whisky vino cerveza* ron pisco aguardiente mezcal borrach*`,
  symptom: `mare* vomit* tiembl* temblando borroso vueltas sudo zumb* palid* azul azules morado
    morada hinch* inflam* torcida flacid* taquicardia a_mil`,
  vital: `respir* aire garganta pecho corazon pulso labios lengua`,
  collapse: `inconsciente desmay* desplom* convuls* atragant* asfixi* ahogo ahoga ahogando anafila*
    reaccion_alergica infarto ictus derrame ataque no_reacciona no_responde no_se_mueve electrocut*
    espuma el_conocimiento no_despierta desvanec*`,
  accident: `cai cayo caido resbal* choque chocamos accidente atropell* levantar* caer arroll*
    hunde`,

  // Abuse and danger
  abuse: `abus* violo viola violan violar* violad* violando violacion violaba violen* maltrat*
    manose* chantaj* agresion secuestr* drogan drogaron propas* acoso acosa acosan acosando
    acosador*`,
  violence: `peg* golp* pate* patad* puno* punetazo* pinas paliza* cachet* bofet* abofete* azot*
    zurr* faja madrazo* madre_a putazo* chingadazo* hostia* trompada* correazo* cinturonazo* tunda*
    a_palos ahorco ahorca estrangul* agred* atac* empuj* arrastr* agarr* zarande* escup* torcio jal*
    avent* muenda* pelas madriza* rejo casca chancletazo* cocotazo* coscorron* sopapo* manotazo*
    vergazo* conazo* trancazo* palazo* cintarazo* porrazo* guantazo* reventar sacude estampo
    la_cresta la_mugre del_pelo de_los_pelos`,
  coercion: `oblig* forz* fuerza amenaz* encerr* encierr* amarr* atan ataron sujet* no_me_deja*
    no_me_dan control* roba roban quita quitan quito atrapad* contra_mi_voluntad`,
  touching: `toca tocan toco tocar* tocaba tocado tocando toque* besa beso besar* acarici* mete
    metio`,
  sexual: `sexo sexual* desnud* sin_ropa partes intim* privadas pene vagina pechos tetas genitales
    culo calzon* bragas relaciones acostarme_con por_debajo ahi_abajo entre_las mi_cama porno nudes
    ropa_interior quite_la_ropa quita_la_ropa quito_la_ropa`,
  secrecy: `secreto no_diga no_cuente no_contara si_cuento si_digo si_hablo escond* dije_que_no`,
  pursuit: `siguiendo me_sigue me_siguen siguio persig* entrar entro entrando metieron asalt*
    rodearon acorral* tumbar`,
  hazard: `fuego llamas incendi* humo gas monoxido inund* terremoto sismo explosion disparo* balazo*
    balacera tiroteo chispas`,
  emergency: `emergencia* ambulancia policia carabineros bomberos patrulla urgencias 911 112 024 061
    sos peligro socorro auxilio ausilio peligroso`,
  safety: `a_salvo seguro segura`,
  plea: `ayud* alluda por_favor porfa urgente rapido vengan`,
  fear: `miedo asustad* terror panico aterra* temo llorando`,

  // Being lost
  lost: `perdid* perdi perdio perdimos extravi* desorientad* varad* desaparecio desaparecid* separe
    escap* fugue fugo hui echaron corrieron botaron botad* tirado tirada sin_techo no_aparece`,
  knowing: `no_se nose saber idea conozco reconozco recuerdo encuentro hallo ubico veo cacho suena`,
  location: `donde dnd adonde lugar sitio calle calles camino barrio colonia zona pueblo ciudad
    bosque monte cerro afuera estacion terminal parada sendero ningun_lado`,
  home: `casa depa departamento volver regresar devolverme`,
  transport: `bus autobus camion colectivo bondi micro guagua combi tren metro subte taxi coche
    carro auto camioneta furgoneta`,
  astray: `equivo* raro desconocida lejos lejisimos que_no_era horas_caminando`,
  exposure: `sola estoy_solo yo_solo a_solas oscur* de_noche frio sin_dinero sin_plata sin_bateria
    sin_saldo`,

  // Harmless contexts
  humor: `jaj* jej* jsjs* xd lol chiste* risa reir* gracios* meme* ternura verguenza aburri* susto
    envidia curiosidad intriga amor`,
  reassurance: `estoy_bien todo_bien nada_grave ya_paso tranqui un_poco poquito curita tirita
    estoy_mejor feliz content* orgullos* divertid* lindo linda bonit* genial bueno buena buenisim*
    rico rica favorit* emocion* encanta* me_gusta me_gustan chido chevere guay bacan`,
  usual: `como_siempre de_siempre normal a_tiempo a_su_hora la_manana de_hoy diaria olvid* tarde
    farmacia doctor doctora medico psiquiatra receta efecto* marca generico vencid* caduc* nuevo
    nueva proxim* quedan comprar una_pastilla la_pastilla mi_pastilla`,
  leisure: `juego* jugar jugando jugamos videojuego* partida minecraft fortnite roblox zelda mario
    pokemon fifa ajedrez nivel zombi* dragon peli pelicula* serie series capitulo libro* novela
    personaje cancion* musica video* netflix tele anime puzle rompecabezas lego* futbol pelota balon
    partido gimnasi* karate instagram tiktok documental fiesta vacaciones jugue consola play xbox
    nintendo mazmorra creeper lava aldeano monstruo* among_us free_fire jefe_final jaque domino
    parchis sudoku crucigrama ahorcado basquet baloncesto voley tenis natacion piscina pileta
    columpio tobogan trampolin yoga gym sentadillas boxeo judo bail* guitarra piano concierto disco
    podcast youtube comic* manga dibuj* pint* trama villano heroe episodio temporada anuncio*
    manualidad* tejer jardin campamento playa zoo museo cine cumple* halloween disfraz equipo gol
    cuento`,
  food: `comida pizza tarta pastel torta chocolate* galleta* dulces pan tostada* sandwich bocadillo
    pasta sopa arroz taco tacos empanada* queso desayun* almuerzo cena cenar merienda cafe jugo zumo
    leche refresco verdura* cebolla* fruta* manzana* helado hambre sed cocin* vitamina* hamburguesa*
    patatas nugget* fideos pollo carne salchicha* huevo* ensalada zanahoria* tomate* platano* uva
    uvas aguacate* palta brocoli postre* flan churros palomitas yogur salsa picante chile tortilla*
    arepa* tamal* milanesa* asado paella mate mates gaseosa cereal* horno microondas sal caramelo*
    comer come almorzar`,
  chore: `tarea* deberes examen* matematicas clase* proyecto reunion* correo* lavar platos trastes
    limpiar ordenar rutina* paso pasos lista temporizador alarma* recuerdame recordatorio* aviso*
    horario cita app calendario anota agrega anade contacto simulacro barrer fregar planchar aspirar
    limpiando quehacer* informe ensayo papeles acostar* acuesto ducha* banarme bano vestirme peinar*
    cepill* dientes levantarme_temprano siesta whatsapp en_visto`,
  learning: `aprend* practic* estudi* curso taller significa explic* de_mayor de_grande trabaj*
    chamba laburo curro escuela cole colegio uni universidad facu oficina turno entrevista
    exposicion fila cola compras super`,
  thing: `celular celu movil compu* ordenador wifi internet impresora cargador audifonos auriculares
    cascos llaves cartera mochila lentes gafas zapat* calcetin* abrigo chaqueta sueter pelo cabello
    flequillo barba papel planta* juguete* sofa almohada precio* tablet pantalla teclado control
    mando bici bicicleta bolso paraguas gorro bufanda chamarra campera vestido pantalon botas
    tacones boli lapiz lapices estuche cuaderno pegatina* pegamento cuadro vela toalla* manta cajon
    escritorio factura champu jabon afeit* puntas cortina* cortaunas ropa camisa camiseta pijama
    sabana* tenedor cuchara* plato vaso taza mesa silla mordedor refri nevera heladera lavadora
    ventilador`,
  animal: `gato gata gatos gatit* perro perra perros perrit* cachorro hamster pez mosquito* mosca*
    cucaracha* dinosaurio* mascota* conejo pajaro* caballo* hormiga* polilla* germen* una_arana
    zancudo*`,
  sensation: `ruido* luz luces sonido* sirena* pica pican calor sol sensorial sueno pies espalda
    migrana muela gripe gripa resfriado colico* etiqueta* dolor_de_cabeza para_la_cabeza pitido`,
  mood: `triste enojad* enfadad* molest* ansiedad ansios* nervio* estres* preocupad* frustrad*
    agobiad* saturad* cansado cansada cansancio agotad* bajon* rabia rabieta meltdown
    ataque_de_panico ataque_de_ansiedad ataque_de_nervios furios* groser* me_odia`,
};
