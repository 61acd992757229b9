export const INTENT =
  '(want*|wish*|going to|about to|plan(s|ned|ning)?|ready to|need to|tr(y|ied|ying) to|decided|urges?|tempted|feel like|think* (of|about)|thoughts? (of|about)|deserve to|rather|should|hope i|like to|how to|ways? to|might|will|ill)';
export const SELF = '(myself|my self|self|himself|herself|themself|themselves)';
export const BODY = '(arms?|wrists?|legs?|thighs?|skin|head|face|neck|throat|stomach|veins?|body)';
export const MEDICINE =
  '(pills?|tablets|meds|medicines?|medications?|capsules|drugs|doses?|painkillers|paracetamol|ibuprofen|aspirins?|tylenol|advil|acetaminophen|codeine|insulin|melatonin|lithium|xanax|valium|ritalin|adderall|benadryl|prozac|antidepressants|sleepers|prescription|\\w+(pam|olam|aline|etine|apine|idone|pram|adol|azole))';
export const INGEST =
  '(took|taken|take|taking|swallow*|ate|eaten|eat|drank|drunk|drink*|had|downed|popped|gave|given)';
export const POISON =
  '(bleach|poison|detergent|antifreeze|chemicals?|cleaner|cleaning \\w+|disinfectant|petrol|gasoline|batter(y|ies)|magnets?|(laundry|washing|dishwasher|tide) (pods?|liquid|tablets?)|weed ?killer|saniti[sz]er)';
export const PERSON =
  '(he|hes|she|shes|they|theyre|someone|someones|somebody|people|man|men|woman|lady|guy|boys?|girls?|kids|strangers?|mum|mom|mummy|mommy|mother|dad|daddy|father|parents?|step\\w+|brother|sister|uncle|aunt|cousin|grand\\w+|son|daughter|husband|wife|partner|boyfriend|girlfriend|ex|carers?|caregiver|worker|staff|aide|nurse|teacher|coach|driver|boss|neighbou?r|\\w+mates?|friend|bully|bullies|family|landlord)';
export const VICTIM = '(me|us|my (mum|mom|mother|sister|brother|son|daughter|child|kids?|baby))';
export const HEIGHT =
  '(bridge|roof|rooftop|building|cliff|balcony|window|ledge|overpass|tower|car park)';
export const WEAPON = '(knife|knives|gun|weapon|blades?|razors?|rope|pistol|machete)';
export const FEAR = '(scared|afraid|frightened|terrified|fear)';
export const FOREVER = '(forever|for ever|for good|permanently|never come back|ever again)';
