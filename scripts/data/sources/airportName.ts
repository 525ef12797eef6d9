import { nameKey, tidyAgencyName } from '../names';

const SPELLED_OUT: Readonly<Record<string, string>> = {
  AAF: 'Army Airfield',
  AFB: 'Air Force Base',
  ANGB: 'Air National Guard Base',
  ARB: 'Air Reserve Base',
  ARPT: 'Airport',
  AUX: 'Auxiliary',
  CGS: 'Coast Guard Station',
  EXEC: 'Executive',
  FLD: 'Field',
  FT: 'Fort',
  INTL: 'International',

  JRB: 'Joint Reserve Base',
  LDG: 'Landing',
  LNDG: 'Landing',
  LRRS: 'Long Range Radar Site',
  LZ: 'Landing Zone',
  MCAS: 'Marine Corps Air Station',
  MEML: 'Memorial',
  MT: 'Mount',
  MTN: 'Mountain',
  MUNI: 'Municipal',
  NAF: 'Naval Air Facility',
  NAS: 'Naval Air Station',
  NAWS: 'Naval Air Weapons Station',
  NOLF: 'Naval Outlying Field',
  NR: 'No.',
  NS: 'Naval Station',
  NTL: 'National',
  PVT: 'Private',
  RGNL: 'Regional',
  RLA: 'Landing Area',
  SPB: 'Seaplane Base',
  ST: 'St.',
  SVC: 'Service',
  TRML: 'Terminal',
  WM: 'William',
};
const SMALL_WORDS = /^(AT|ON|IN)$/;
/** Initials and numerals: no vowel (but not Jr or Dr), or a known run of letters. */
const CAPITALS = /^(?![JSD]R$|LT$|MC$|SGT$)[^AEIOUY]+$|^(II|III|IV|OKC|US|USA|USFS|STOL)$/;
const SAYS_WHAT_IT_IS =
  /\b(air ?(port|park|field|strip|base)|\w+(port|drome)$|field|strip|base|station|facility|landing|skypark|site)\b/i;

function readableWord(word: string, offset: number): string {
  if (SPELLED_OUT[word]) return SPELLED_OUT[word];
  if (offset > 0 && SMALL_WORDS.test(word)) return word.toLowerCase();
  if (CAPITALS.test(word)) return word;
  return word[0] + word.slice(1).toLowerCase();
}

/** "MC MINNVILLE MUNI" becomes "McMinnville Municipal Airport". */
export function readableAirportName(faaName: string, suffix: string): string {
  const spelled = faaName
    .replace(/ \/(.+)\/$/, ' ($1)')
    .replace(/\b(FT|MT|NR|ST)\./g, '$1')
    .replace(/[A-Z]+/g, readableWord)

    .replace(/(?<=\w)'S\b|(?<=\d)(St\.|ND|RD|TH)(?!\w)/g, (end) =>
      end.toLowerCase().replace('.', ''),
    );
  const name = tidyAgencyName(spelled);
  const [, main, note = ''] = /^(.*?)( \([^)]*\))?$/.exec(name)!;
  // A place such as Newport is not yet called a port.
  const complete = SAYS_WHAT_IT_IS.test(name) && !/^\w+$/.test(main!);
  return complete ? name : `${main} ${suffix}${note}`;
}

const STATUS = /\b(Regional|International)\b/g;
const GENERAL_WORDS = /\b(Air\w*|Field|County|Municipal|Regional|International)\b/g;

/**
 * OurAirports' names are the ones that people use, but some are years old. The FAA's wins where it
 * has no word in common with that one, or gives the airport a status that the other lacks.
 */
export function currentAirportName(faaName: string, listedName: string): string {
  const words = faaName
    .replace(GENERAL_WORDS, '')
    .split(/[\s/-]/)
    .map(nameKey);
  const listedKey = nameKey(listedName);
  const isSame = words.some((word) => word.length > 2 && listedKey.includes(word));
  const hasStatus = faaName.match(STATUS)?.some((status) => listedName.includes(status)) ?? true;
  return isSame && hasStatus ? listedName : faaName;
}
