// What each reader looks for, as material for the fuzz tests.
const words = (list: string) => list.split(/\s*\|\s*/);

export const PLATE_WORDS = words(
  `MODEL|MODEL NO.|MOD|M/N|SERIAL|SERIAL NUMBER|S/N|NO.|CAT|TYPE|MFG DATE|DATE|YEAR|INPUT|OUTPUT|CAPACITY|BTU/HR|
  GAL|TONS|HP|KW|AMPS|120V|60HZ|1V|80,000|1/2|40|0|MAR|2019|03/2019|13/13/13|2019-02-30|Carrier|Rheem|GE|INC|
  GAS FURNACE|WATER HEATER|COMPRESSOR|24ACC636A003|GSX140361KA|3618E12345|XE50M06ST45U1|www.lennox.com|R-410A`,
);

export const RECEIPT_WORDS = words(
  `TOTAL|Subtotal|SALES TAX|Balance due|CASH|CHANGE|VISA|Deposit|Tip|Refund|You saved|12.99|$1,204.50|0.00|-5.00|
  999999.99|1,000|7%|03/14/2026|31/02/26|2026-13-01|March|14th|2026|10:42|Invoice date|Due|Bill to|Welcome to|
  Miller Hardware|LLC|Lowe's|410 Main St|OH 45402|555-0142|£|Store #`,
);

export const MANUAL_WORDS = words(
  `Part No.|P/N|Part Number|Description|Model|Qty|Replacement Parts|Accessories|Kit|filter|Gasket|Blower motor|the|
  or|and|HS-40712|55001234|GF80-060|A1|1/2|16x25x1|16|x|MERV|Replace|should be cleaned|every|3 months|twelve|
  annually|999 years|Fig. 2|Rev|....|•|Honeywell|Serial`,
);
