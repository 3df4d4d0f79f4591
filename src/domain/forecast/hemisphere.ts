const SOUTHERN_ZONE_PATTERNS = [
  /^(Antarctica|Australia|Brazil|Chile|America\/Argentina)\/|^NZ/,
  /^Africa\/(Blantyre|Gaborone|Harare|Johannesburg|Lubumbashi|Lusaka|Maputo|Maseru|Mbabane|Windhoek)$/,
  /^America\/(Asuncion|Bahia|Campo_Grande|Coyhaique|Cuiaba|La_Paz|Lima|Montevideo|Punta_Arenas)$/,
  /^America\/(Buenos_Aires|Catamarca|Cordoba|Jujuy|Mendoza|Santiago|Sao_Paulo)$/,
  /^Atlantic\/(South_Georgia|St_Helena|Stanley)$/,
  /^Indian\/(Antananarivo|Christmas|Cocos|Comoro|Kerguelen|Mauritius|Mayotte|Reunion)$/,
  /^Pacific\/(Apia|Auckland|Chatham|Easter|Efate|Fiji|Gambier|Niue|Norfolk|Noumea|Pago_Pago)$/,
  /^Pacific\/(Pitcairn|Rarotonga|Tahiti|Tongatapu|Wallis)$/,
];

/** Covers the zones beyond 10° south. Nearer the equator there is no winter to shift. */
export function isSouthernZone(timeZone: string): boolean {
  return SOUTHERN_ZONE_PATTERNS.some((pattern) => pattern.test(timeZone));
}
