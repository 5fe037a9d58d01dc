/** Where appliance makers keep their manuals. Other brands get their home page. */
export const APPLIANCE_SUPPORT_PAGES: Record<string, string> = {
  Whirlpool: 'https://producthelp.whirlpool.com/',
  Maytag: 'https://producthelp.maytag.com/',
  KitchenAid: 'https://producthelp.kitchenaid.com/',
  Amana: 'https://producthelp.amana.com/',
  GE: 'https://www.geappliances.com/ge/service-and-support/',
  Hotpoint: 'https://www.geappliances.com/ge/service-and-support/',
  Frigidaire: 'https://owner.frigidaire.com/',
  Electrolux: 'https://owner.electrolux.com/',
  LG: 'https://www.lg.com/us/support/',
  Samsung: 'https://www.samsung.com/us/support/',
  Bosch: 'https://www.bosch-home.com/us/owner-support/',
};

/** Brands whose name another company uses for heating, cooling or plumbing. Null where no site is known. */
export const OTHER_LINES_PAGES: Record<string, string | null> = {
  Amana: 'https://www.amana-hac.com/',
  Whirlpool: null,
  Maytag: null,
  Frigidaire: null,
  Bosch: null,
};
