import { plainCode } from '@home-equipment/data/words';

import { editDistance } from '../nameplate/similarity';
import type { ReadRun } from '../pdf/scanned-text';
import { overlap } from '../pdf/text-run';

/** Chains whose name is a logo that reads badly, known also by their address on the web. */
export const CHAINS: [string, RegExp][] = [
  ['The Home Depot', /home ?depot|how ?doers|more ?saving\W*more ?doing/i],
  ["Lowe's", /\blowe['’]?s(?:\b|home)/i],
  ['Menards', /\bmenards/i],
  ['Harbor Freight Tools', /harbor ?freight/i],
  ['Tractor Supply Co.', /tractor ?supply/i],
  ['Sherwin-Williams', /sherwin\W?williams/i],
  ['Floor & Decor', /\bfloor ?(?:&|and) ?decor/i],
  ['Johnstone Supply', /johnstone ?supply/i],
  ['Ferguson', /\bferguson(?:\.com| ?enterprises)/i],
  ['Grainger', /\bgrainger\.com/i],
  ['Walmart', /\bwal[-* ]?mart/i],
  ["Sam's Club", /\bsam'?s ?club/i],
  ['Costco', /\bcostco/i],
  ['Best Buy', /\bbest ?buy(?:\.com| ?#)|welcome ?to ?best ?buy/i],
  ['Target', /target\.com|expect ?more\W*pay ?less/i],
  ['Amazon', /\bamazon\.com/i],
  ['SupplyHouse', /\bsupplyhouse\.com/i],
];

/** The chain whose logo was read as `name`: a long one may have a letter wrong or an emblem beside it. */
export function chainCalled(name: string): string | undefined {
  const read = plainCode(name);
  return CHAINS.map(([chain]) => chain).find(chain => {
    const key = plainCode(chain);
    return editDistance(key, read) <= (key.length > 5 ? 1 : 0);
  });
}

const DOMAIN = /([a-z][a-z\d-]{2,40})\.(?:co[mn]|net|org|biz|us|co)\b/gi;
const MAIL_HOSTS = /^(?:gmail|yahoo|hotmail|outlook|icloud|aol|example)$/i;

/** The names of the web and mail addresses on a receipt, as printed and without their endings. */
export function domainsOf(rows: ReadRun[][]): string[] {
  const names = rows
    .flat()
    .flatMap(({ text }) => [...text.matchAll(DOMAIN)].map(match => match[1]!))
    .map(name => name.replace(/^www/i, ''))
    .filter(name => name.length > 2 && !MAIL_HOSTS.test(name));
  return [...new Set(names)].slice(0, 20);
}

/** Whether a name spells a web address, or starts it or is started by it. */
export function matchesDomain(name: string, domain: string): boolean {
  const [key, host] = [plainCode(name), plainCode(domain)];
  return (
    key === host ||
    (Math.min(key.length, host.length) >= 6 &&
      (host.startsWith(key) || key.startsWith(host)))
  );
}

const PAYEE =
  /(?:payable ?to|^remit ?(?:payment ?)?to|^from(?=:|$))\s*:?\s*(.*)$/i;

/** The firm that an invoice says it is from, or asks to be paid to: beside those words, or under them. */
export function payeesOf(rows: ReadRun[][]): ReadRun[] {
  return rows.flatMap((row, index) =>
    row.flatMap(run => {
      const name = PAYEE.exec(run.text)?.[1];
      if (name === undefined) return [];
      if (name) return { ...run, text: name };
      const below = rows.slice(index + 1, index + 3).flat();
      return below.find(other => overlap(other, run) > 0) ?? [];
    }),
  );
}
