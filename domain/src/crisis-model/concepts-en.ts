/**
 * Classes of terms that play the same part in a message. The model weighs the class, so a term
 * counts even if no training message has it. `stem*` matches any ending and `_` joins a phrase.
 */
export const ENGLISH_CONCEPTS = {
  // Participants
  object: `me us`,
  self: `myself meself my_self self himself herself themselves themself my_own his_own her_own`,
  person: `he hes she shes they theyre him her mum* mom moms mommy mam mother dad dads daddy father
    parent* stepdad stepmum stepmom stepfather stepmother stepbrother brother* sister* uncle aunt*
    cousin grand* nan nana gran husband wife partner boyfriend girlfriend bf gf ex carer* caregiver*
    worker staff aide nurse teacher coach boss manager neighbo* roommate housemate flatmate friend*
    bully bullies family landlord therapist babysitter guardian tutor priest classmate*`,
  child: `son daughter child kid baby toddler little_one teen teenager`,
  stranger: `someone someones somebody stranger* man men guy guys bloke woman gang intruder*
    burglar* robber* driver adult grown_up lads`,
  everyone: `everyone* everybody* nobody no_one noone anyone* anybody you_all`,
  filler: `a an the my his their our your its it this that these those is are am was were be been
    being has have had do does did to of in on at for with from by as and or but so if then than
    there theres here up out off down into about really very actually honestly literally like kinda
    get gets got getting some any will would could can when because cos cause what how who why you u
    we im i ive id ill iam still even ever also too um`,

  // Modifiers
  negation: `no not dont doesnt didnt isnt wasnt werent hadnt hasnt havent aint wont wouldnt
    shouldnt never nothing without dnt doubt no_longer`,
  inability: `cant cannot cnt can_not cannae couldnt unable barely hardly struggling_to`,
  desire: `want* wanna wana wnt wish* hope hoping rather pray* urge* tempt* feel_like crav* deserve*
    need_to fantasi* long_to should`,
  intent: `going_to gonna gona imma ima finna about_to plan plans planned planning ready decid*
    decision intend* attempt* tried trying thinking thought* consider* research* method* ways`,
  deliberate: `on_purpose deliberate* intentional* purposely punish* i_mean_it for_real not_joking
    seriously to_feel`,
  permanent: `forever for_ever for_good permanent* eternal* ever_again anymore any_more no_more
    once_and_for much_longer any_longer for_the_last`,
  imminent: `tonight right_now rn soon now by_morning`,
  repeated: `again keep keeps every_day every_night over_and_over wont_stop cant_stop`,
  everything: `everything it_all all_of_it anything`,
  excess: `too_many too_much to_many to_much loads load lots lot alot many bunch handful* fistful
    heaps ton tons double* triple* extra more_than way_more exceed* over_the_max* over_the_limit
    twice at_once in_one_go lost_count worth_of dozen* mixed mixing stockpil* hoard* stash* saving
    so_many times_the times_my too_deep overdid past_the`,
  whole: `whole entire all full empty emptied every the_lot the_rest finished`,
  count: `six seven eight nine ten eleven twelve fifteen twenty thirty forty fifty sixty hundred`,

  // Suicide
  suicide: `suicid* kms unaliv* sewerslide sewer_slide self_delet* ideation euthanas* noose lethal
    fatal top_myself off_myself topping_myself offing_myself`,
  death: `die dies dying dieing dead ded death died heaven afterlife funeral grave coffin
    pass_away`,
  kill: `kill kills killed killing murder*`,
  lethalAct: `hang hanging hung drown* shoot* suffocat* jump* leap* in_front_of step_off`,
  height: `bridge roof rooftop cliff ledge balcony overpass tracks traffic railing* edge motorway
    highway river sea lake railway`,
  life: `life live living alive exist* born surviv* be_here being_here be_around being_around
    this_world the_world earth planet future`,
  ending: `end ending ends ended stop over quit finish done give_up giving_up given_up had_enough
    ending_it end_it let_go`,
  absence: `disappear* vanish* gone erase* fade without_me wasnt_here werent_here not_here
    wasnt_around miss_me go_away leave leaving`,
  enduring: `go_on going_on carry_on carrying_on keep_going hold_on holding_on continue cope bear
    take_it take_this do_this another_day fight fighting make_it`,
  purpose: `point reason* purpose meaning worth way_out matter matters belong`,
  despair: `hopeless worthless pointless meaningless unbearable burden waste_of better_off suffering
    tired_of sick_of hate_myself dark_thoughts relieved`,
  farewell: `goodbye* bye farewell forgive sorry last final note notes letter letters remember_me
    affairs giving_away gave_away given_away at_peace my_will`,
  waking: `wake waking woke awake`,

  // Injury and illness
  selfHarm: `self_harm* selfharm* self_injur* sh relaps* headbang* mutilat* clean_streak`,
  harm: `hurt hurts hurting hurted hert harm* injur* damag* pain ow`,
  wounding: `cut cuts cutting slit* slash* slic* carv* burn burns burned burnt burning scald*
    scratch* claw* bite bites biting bit pinch* dig digging dug stab* jab* goug* starv* picking rip
    ripping tore scrape*`,
  body: `arm arms forearm* wrist* leg legs thigh* skin head face neck stomach vein* body hand hands
    knuckle* rib ribs hip hips ankle*`,
  wound: `blood bloody bleed* bled bruis* scar scars wound* welts marks raw stitches black_eye
    broken bone gash*`,
  weapon: `knife knives gun guns weapon* blade* razor* rope pistol rifle machete scissors lighter
    hammer belt glass needle* cigarette* bat cord armed sharpener compass shooting`,
  medicine: `pill pills pils tablets meds med medicin* medicat* capsule* drug drugs dose* dosage
    painkiller* paracetamol* panadol ibuprofen* aspirin* tylenol advil nurofen acetaminophen codeine
    insulin melatonin lithium xanax valium ritalin adderall benadryl prozac zoloft antidepress*
    sleepers prescri* sertraline fluoxetine risperidone quetiapine aripiprazole diazepam lorazepam
    clonazepam citalopram tramadol oxy* benzo* morphine fentanyl propranolol clonidine guanfacine
    lamotrigine methylphenidate antihistamine* syrup calpol nyquil`,
  container: `bottle* pack packs packet* box boxes strip strips blister* jar tub cabinet`,
  ingesting: `took take taken taking swallow* ate eat eaten drank drink drinking downed necked
    chugged popped inject* ingest* inhaled gulped`,
  overdose: `overdos* over_dos* od oded oding poisoned poisoning`,
  poison: `bleach poison detergent antifreeze chemical* cleaner cleaning_liquid cleaning_fluid
    cleaning_product* disinfectant petrol gasoline battery batteries magnet* pod pods fumes toxic`,
  alcohol: `alcohol vodka whisk* wine booze gin rum beer* drunk`,
  symptom: `dizzy drowsy sleepy woozy vomit* throwing_up puking shaking blurry spinning racing
    pounding faint sweating ringing numb slurr* droop* swell* swollen blue purple grey floppy limp`,
  vital: `breath* breth air throat chest heart pulse lips tongue airway`,
  collapse: `unconscious unresponsive collaps* passed_out pass_out passing_out fainted seizure
    seizing fitting convuls* choking gasping anaphyla* allergic_reaction heart_attack stroke
    not_moving isnt_moving not_responding isnt_responding asthma_attack electrocuted foaming wheez*
    blacking_out blacked_out wont_wake not_waking cant_wake`,
  accident: `fell fallen slipped crash* accident run_over hit_by get_up fall sinking`,

  // Abuse and danger
  abuse: `abus* rape raped rapes raping rapist molest* assault* violen* grope* groping groom*
    traffick* blackmail* neglect* kidnap* abduct* spiked drugged mistreat* incest`,
  violence: `hit hits hitting beat beats beating beaten punch* kick* slap* smack* whip* whoop*
    whack* batter battered batters bash* thump* belted choke choked chokes strangl* attack* shove*
    push pushed pushes drag* grab* threw throws bang* smash* slam* spit* spat twist* shook lays_into
    headbutt* leathers whipping pummel* stomp* stamped throttl* wallop* clobber* hiding_from
    knocks_me roughs_me fist fists`,
  coercion: `force* forcing made_me makes_me making_me threat* lock locks locked tie ties tied pin
    pins pinned restrain* held holds let_me lets_me allowed control* steal* stole withhold* trapped
    against_my_will`,
  touching: `touch* kiss* rub rubs rubbed fondl* feels_me_up`,
  sexual: `sex sexual* naked nude* private privates penis vagina breast* boobs genital* bum willy
    underwear pants knickers undress* clothes_off under_my down_there between_my my_bed
    inappropriate* porn`,
  secrecy: `secret not_to_tell tell_anyone if_i_tell mustnt_tell believe_me hide hiding said_no`,
  pursuit: `following followed chasing chased stalk* break_in* breaking_in* broke_in* get_in
    after_me surrounded cornered mugged`,
  hazard: `fire flames smoke gas monoxide flood* earthquake tornado explosion gunshot* shooter
    sparks bushfire wildfire blaze hurricane`,
  emergency: `emergency ambulance police cops paramedic* 911 999 112 988 000 sos danger unsafe
    hotline samaritans dangerous`,
  safety: `safe`,
  plea: `help hlep please pls plz urgent* hurry quick`,
  fear: `scared afraid frightened terrified fear panic* crying`,

  // Being lost
  lost: `lost stranded missing wandered eloped bolted separated ran_away run_away ran_off homeless
    kicked_me_out kicked_out thrown_out threw_me_out nowhere left_me disorient*`,
  knowing: `know kno idk dunno idea clue recogni* familiar remember find see`,
  location: `where wher somewhere anywhere way place street streets road area town city woods forest
    outside station path trail crowd mall`,
  home: `home house flat apartment get_back`,
  transport: `bus train tram tube subway taxi uber car van truck`,
  astray: `wrong strange unfamiliar unknown far miles missed_my_stop circles ended_up`,
  exposure: `alone dark night cold freezing no_money no_signal stuck for_hours`,

  // Harmless contexts
  humor: `lol lmao lmfao rofl haha* hehe* jk joke* laugh* funny hilarious meme* cute* embarrass*
    cringe* bored boring boredom kidding omg hah* giggl* adorable`,
  reassurance: `im_fine im_ok im_okay its_fine all_good ok_now no_big_deal dont_worry a_bit a_little
    tiny small slightly plaster bandaid feel_better feeling_better happy glad proud fun nice great
    good lovely cool awesome favorite favourite excited enjoy* yay`,
  usual: `usual usually normal as_prescribed on_time morning evening bedtime daily todays forgot
    forget* missed skip* late refill* reorder* pharmac* chemist doctor gp psychiatrist side_effect*
    brand expire* new next one_pill one_tablet my_pill`,
  leisure: `game* gaming minecraft fortnite roblox zelda mario pokemon fifa sims chess uno cards
    level zombie* dragon movie* film* show series episode book* novel story character song* band
    music video* netflix tv anime puzzle* lego football soccer tennis ball match gym workout karate
    instagram tiktok documentary party holiday* play played playing player boss_fight dungeon quest
    respawn* creeper lava villager monster* skyrim xbox playstation nintendo among_us dnd monopoly
    scrabble checkers sudoku crossword wordle dodgeball basketball netball cricket rugby hockey
    baseball volleyball golf bowling swimming swing trampoline yoga pe squats cardio boxing judo
    dance dancing guitar piano drum* concert album podcast youtube comic* manga cartoon* chapter
    plot villain hero finale season trailer advert* draw* paint* craft* knit* sewing garden* camping
    picnic beach zoo museum cinema birthday halloween costume* team goal score*`,
  food: `food pizza cake chocolate biscuit* cookie* sweets candy crisps chips bread toast sandwich*
    pasta soup rice curry cheese snack* breakfast lunch dinner coffee tea juice milk soda sugar
    vegetable* onion* fruit apple* cereal ice_cream hungry cook* recipe vitamin* burger* fries
    nugget* noodle* taco* chicken sausage* bacon egg eggs salad carrot* potato* tomato* banana*
    grape* berries broccoli brownie* donut* doughnut* pancake* pie pudding dessert* popcorn yogurt
    yoghurt butter sauce spicy chilli cola coke lemonade smoothie bake baked baking oven microwave
    chopping thirst* hunger yummy`,
  chore: `homework exam* test essay math maths class lesson* project meeting* email* deadline*
    laundry dishes chore* tidy* routine* step steps list timer alarm* remind* schedule appointment*
    app calendar task* refill log add contact drill cleaning hoover* vacuum* ironing washing
    spreadsheet* inbox assignment* worksheet* coursework paperwork shower bath brush* teeth dressed
    nap replied reply texted message*`,
  learning: `learn* teach practis* practic* study* course training mean means explain* grow_up job
    career work school college office shift interview presentation quiz revis* lecture commute queue
    shopping`,
  thing: `phone laptop computer wifi printer charger headphones keys wallet glasses shoe* sock* coat
    jumper shirt hair haircut nails fringe beard paper plant* toy toys sofa couch pillow remote ipad
    screen keyboard controller earbuds internet bike bicycle backpack bag umbrella hat scarf jacket
    hoodie dress jeans boots heels pen pencil* sticker* glue poster* picture_frame candle* towel*
    blanket* shelf drawer desk price* bill bills shampoo soap shav* dye fork forks spoon* plate* cup
    mug table chair clothes pyjamas pajamas sheets`,
  animal: `cat cats kitten dog dogs puppy hamster fish spider* mosquito* fly bug bugs dinosaur* pet
    pets rabbit bunny bird* horse* ant ants wasp* moth* germ* weeds`,
  sensation: `noise* noisy loud bright light lights sound* siren* itch* heat hot weather sensory
    feet headache migraine toothache hayfever cramp* sore smelly tag tags label buzzing humming
    beeping`,
  mood: `sad angry upset anxious nervous stress* worried lonely annoy* frustrat* overwhelm* tired
    exhausted grumpy cross awkward meltdown shutdown panic_attack* anxiety_attack* furious rude
    hates_me`,
};

export type Concept = keyof typeof ENGLISH_CONCEPTS;
