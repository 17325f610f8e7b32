/** ISO 3166-1 alpha-2 codes of the countries that grow coffee for export. */
export const COFFEE_ORIGIN_CODES: ReadonlySet<string> = new Set(
  [
    'BI CD CI CM ET KE MG MW RW TZ UG ZM ZW',
    'BO BR CO CR CU DO EC GT HN HT JM MX NI PA PE PR SV VE',
    'CN ID IN LA MM NP PG PH TH TL TW VN YE',
  ].flatMap(regionCodes => regionCodes.split(' ')),
);
