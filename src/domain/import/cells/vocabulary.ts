import { METER_KINDS, type MeterKind } from '../../meters/meter';

// Words of German, English, Dutch, French, Spanish, Italian, Nordic and Polish meter logs.
// Patterns apply to the result of `normalizeLabel`. One without `\b` also matches in compounds.

const MAX_LABEL_LENGTH = 200;

/** Separates the words of `snake_case` and `camelCase`, but leaves `kWh` and `kW` whole. */
export function separateWords(label: string): string {
  return label.replace(/_/g, ' ').replace(/([a-z])(?!Wh?(?![a-z]))([A-Z])/g, '$1 $2');
}

/** Returns lower-case words without accents. */
export function normalizeLabel(label: string): string {
  return separateWords(label.slice(0, MAX_LABEL_LENGTH))
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

const WORD_PATTERNS = {
  date: /dat(e|um|a|o)\b|datetime|time|zeit|tijd|\btag\b|stichtag|\bday\b|\bdag\b|\bjour|fecha|month|monat|maand|\bmois\b|period|\b(ts|when|wann|epoch|unix|tid)\b/,
  year: /^(year|yr|jahr|jaar|annee|an|ano|anno|ar|rok|yyyy)$/,
  month: /^(month|mon|monat|maand|mois|mes|mese|maned|manad|miesiac|mm)$/,
  day: /^(day|tag|dag|jour|dia|giorno|dzien|dd)$/,
  hour: /^(hour|hr|stunde|uur|heure|hora|ora|timme|godzina)$/,
  time: /^(time|uhrzeit|zeit|tijd|heure)$/,
  // A date with one of these is not when the value was measured.
  otherDate:
    /revis|creat|updat|modif|erstellt|geandert|export|\bdue\b|fallig|\bbill date|rechnungsdatum|invoice|issue|paid|payment|\b(prev|previous|prior|next|vorige?|vorherige[rs]?|nachste[rs]?)\b/,
  start:
    /start|begin|anfang|debut|inici|\b(from|von|ab|van|vanaf|du|desde|fra|fran|prev|previous|prior|old|alt|alter|vorige?|vorheriger?|opening|ancien)\b/,
  end: /\b(end|ende|ending|ends|until|till|to|bis|tot|eind|einde|fin|au|hasta|til|closing)\b|\be(i)?nd(dat|zeit|tijd|time|stand)/,
  counter:
    /reading|\brdg\b|stand\b|stande\b|standen\b|\bindex\b|counter|cumul|kumul|aggregate|odo|mileage|\btacho|releve|lectura|lettura|stallning|\bstan\b|\b[12]\.8\.\d/,
  usage:
    /consum|consom|\bconso\b|verbrauch|verbruik|gebruik|usage|\bused?\b|forbru|zuzycie|produc|yield|ertrag|opbrengst|volume|menge|quantity|delta|diff|verschil/,
  value: /\b(value|wert|messwert|waarde|valeur|valor|valore|state|meter|zahler|zaehler|total)\b/,
  level:
    /level|fullstand|fuellstand|pegel|peil|niveau|nivel|livello|tankinhalt|tankstand|restmenge|bestand|remaining/,
  cost: /cost|kost|price|preis|prijs|prix|precio|prezzo|cout|montant|betrag|bedrag|\bfees?\b|paid|payment|abschlag|zahlung|compensation|currency|wahrung|\b(eur|euros?|usd|gbp|chf|sek|nok|dkk|pln|ct|cents?|pence|tax|vat|mwst|btw|pris)\b|[€$£]/,
  // These mean money unless a unit says otherwise.
  amount: /bill(?!ed|ing)|charges?\b|balance|saldo|credit/,
  derived:
    /\b(per|pro|par|je)\b|\w ?\/ ?(100|d|day|tag|dag|h|l|km|jahr|year|month|monat|week|woche)\b|\bavg|average|schnitt|gemiddeld|moyen|\bmean\b|ø|efficien|effizienz|coeffic|factor|faktor|brennwert|zustandszahl|calorific|\b(mpg|min|max|ratio|days|tage|dagen|jours|dur|duration|dauer|week|woche|kw ?nr|weekday|wochentag|hdd|cdd|lat|lon|lng)\b|latitude|longitude|forecast|prognose|hochrechnung|humid|feuchte|pressure|druck|volt|spannung|degree|gradtag|reactive|kvar/,
  identifier:
    /\b(id|uuid|guid|nr|no|num|ean|mprn|mpan|prm|pdl|pod|cups|nmi|code|zip|plz|status|flag|type|typ)\b|number|nummer|numero|account|konto|zahlpunkt|^#$/,
  serial:
    /serial|serien|zae?hler ?-?(nummer|nr)|meter ?-?(number|nummer|no\b|nr\b)|numero de (serie|compteur)/,
  temperature: /\btemp\b|temperat|°|\b(celsius|fahrenheit)\b|aussentemp|außentemp/,
  note: /\bnot(es?|iz|izen|itie|as?)\b|comment|kommentar|bemerkung|anmerkung|beschreibung|descri|opmerking|omschrijving|remar|\bmemo|hinweis|observa|\binfo\b|uwagi/,
  meter:
    /meter|zahler|zaehler|zahlwerk|compteur|contador|register|telwerk|entity|sensor|device|gerat|\bname\b|\bnaam\b|\bnom\b|medium|sparte|utility|resource|commodity|channel|kanal|obis|\b(type|typ|art|kind|soort|category|kategorie)\b/,
  device: /meter|zae?hler|compteur|sensor|device/,
  status:
    /estimat|actual|geschatzt|schatzung|abgelesen|ablesung|geschat|estime|\breel|mesure|manu[ae]l|customer|kunde|^smart ?(meter)?$|^[acer]$|supplier|guess|valid|gemessen|measured/,
  tariff: /tarif|tarief|\brate\b|register/,
  unit: /\bunits?\b|einheit|eenheid|unite|unidad|\buom\b|enhe[dt]/,
  utc: /\b(utc|gmt)\b(?! ?[+-] ?0?[1-9])/,
  exchange:
    /wechsel|tausch|neuer zahler|einbau|exchange|replace|new meter|swap|inbouw|vervang|nieuwe meter|wissel|remplac|nouveau compteur/,
  total: /\b(total|totaal|gesamt|summe|sum|som)\b/,
};

export type Word = keyof typeof WORD_PATTERNS;

export function hasWord(label: string, ...words: Word[]): boolean {
  const normalized = normalizeLabel(label);
  return words.some((word) => WORD_PATTERNS[word].test(normalized));
}

const KIND_PATTERNS: Record<MeterKind, RegExp> = {
  electricity:
    /strom|stroom|strøm|ele[ck]|\bpow(er)?\b|\b(el|pv|luz|luce|prad|ht|nt|grid)\b|solar|generat|erzeug|zonne|photovolt|einspeis|bezug|feed ?-?in|levering|offtake|injecti|afname|peak|wallbox|w(a|ae)rmepumpe|heat ?pump|\b[12]\.8\.\d/,
  gas: /gas(?!oline|t)|\bgaz/,
  water: /water|wasser|\beau\b|agua|acqua|vatten|\bvan[dn]\b|woda/,
  heat: /heat|w(a|ae)rme|heiz(?!ol)|warmte|chauffage|chaleur|varme/,
  fuel: /fuel|sprit|benzin|diesel|petrol|gasoline|kraftstoff|brandstof|carburant|heizol|\boil\b|fioul|pellet|getankt/,
  other: /\bodo|mileage|\btacho|kilomet|\bkm\b/,
};

export function findMeterKind(label: string): MeterKind | null {
  const normalized = normalizeLabel(label);
  return METER_KINDS.find((kind) => KIND_PATTERNS[kind].test(normalized)) ?? null;
}
