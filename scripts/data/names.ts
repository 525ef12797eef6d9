/** Rules that go by a place's name. */

const SPELLED_OUT: Readonly<Record<string, string>> = {
  st: 'saint',
  ste: 'sainte',
  mt: 'mount',
  ft: 'fort',
  no: 'number',
  '&': 'and',
};

export function tidyName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/ \((not official|balance)\)$/i, '');
}

/** Undoes the machine-made capitals and word order of agency tables: "Mcnary Lock And Dam (Or)". */
export function tidyAgencyName(name: string): string {
  return tidyName(name)
    .replace(/ \([A-Z][a-z]\)/, '')
    .replace(/^(.+), Lake Dam$/, 'Lake $1 Dam')
    .replace(/(?<= )(And|Of|The)(?= )/g, (word) => word.toLowerCase())
    .replace(/\b(?!MCAS\b)Mc ?([a-z])/gi, (_, initial: string) => `Mc${initial.toUpperCase()}`);
}

/** Equal for spellings of one name: "St. Mary's Peak" and "Saint Marys Peak". */
export function nameKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[a-z]+|&/g, (word) => (Object.hasOwn(SPELLED_OUT, word) ? SPELLED_OUT[word]! : word))
    .replace(/^the | and preserve$|[^a-z\d]/g, '');
}

export function isGone(name: string): boolean {
  return /\(historic(al)?\)/i.test(name);
}

/**
 * Words that the Board on Geographic Names has replaced everywhere or is replacing. Only a current
 * file can say that such a name still stands. The Spanish colour, as in Cerro Negro, is not one.
 */
export function isSlur(name: string): boolean {
  return /\b(squaw(?!k)|nigger|japs?\b|chinam[ae]n|negro(head| [a-z]))/i.test(name);
}

const LANDMARK_STRUCTURE =
  /\b(bridge|viaduct|trestle|tower|lookout|light|lighthouse|capitol|monument|observatory|stadium|museum|castle)\b/i;
const UTILITY =
  /^[KW][A-Z]{2,3}\b|\b(radio|police|ambulance|department|fire (station|district|company)|apartments|condominiums?)\b/i;
const WASTE_DAM =
  /^\d|\b(tail(ing)?s?|levee|rdf|site|tsf|mtis|slurry|refuse|disposal|impoundment|ash|gypsum|waste|sludge|settling|sediment|evaporation|leach|pond|dikes?|saddle|aux|auxiliary|cooling|starter)\b/i;

/** Fire stations, radio masts, farm dams and mine waste are structures, but nobody asks for them. */
export function isLandmarkStructure(name: string, heightM: number | null): boolean {
  if (heightM !== null) return !WASTE_DAM.test(name);
  return LANDMARK_STRUCTURE.test(name) && !UTILITY.test(name) && !/\bdam\b/i.test(name);
}

export function isHousingEstate(name: string): boolean {
  return /\b(mobile|trailer|subdivision|addition|estates?|acres|manor|condominiums?|apartments|court|farms|homes|terrace|meadows|gardens)\b/i.test(
    name,
  );
}

export function isStockPond(name: string): boolean {
  return /\d|\b(tanks?|number|stock|detention|retention|tailings?|sewage|pit|impoundment|waterhole|well|windmill)\b/i.test(
    name,
  );
}
