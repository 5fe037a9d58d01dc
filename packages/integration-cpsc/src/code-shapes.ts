import { ANY } from './model-pattern';

const UNIT =
  '(?:inch(?:es)?|in|pints?|gal(?:lons?)?|btus?|btuh|volts?|v|vac|vdc|amps?|watts?|kw|hz|hp|psi|tons?|pounds?|lbs?|f(?:oo|ee)?t|cubic|cu|years?|digits?|speed|units|percent|degrees?|mm|cm|seer|th|st|nd|rd)';
const RATING = new RegExp(`^[\\d./-]+-?${UNIT}(?:$|[-/])`, 'i');
export const UNIT_WORD = new RegExp(`^(?!in$)${UNIT}$`, 'i');
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const MONTH_WORD = new RegExp(`^${MONTH}$`, 'i');
const DATE = new RegExp(
  `^(?:\\d{1,2}[/-](?:\\d{1,2}[/-])?(?:19|20)?\\d\\d|(?:19|20)\\d\\d-\\d\\d(?:-?\\d\\d)?|\\d+-?${MONTH}-?\\d*)$`,
  'i',
);
export const YEAR = /^(?:19[5-9]|20[0-3])\d$/;
const UPC = /^(?:\d-?){12,}$/;
const REFRIGERANT = /^R-?(?:22|32|134a|290|410a|454b|600a)$/i;
export const RANGE_WORD = /^(?:through|thru|to|-)$/i;
export const ACRONYM =
  /^(?:AND|OR|ALL|THE|BTU|CPSC|UPC|SKU|USA|LED|LCD|HVAC|PTAC|GFCI|AFCI|ONLY|MUST|GPM|CFM|NOTE|MBH|LP|NG|AC|DC|UL|ID)$/;
export const CAPITALS = /^[A-Z][A-Z-]*[A-Z]$/;

export const isCode = (text: string): boolean =>
  /\d/.test(text) &&
  !/[a-wyz]{3}/.test(text) &&
  ![RATING, DATE, UPC, REFRIGERANT].some(shape => shape.test(text));

/** Capitals and digits, with the notice's wildcards as `?`. */
export function normalise(text: string, xIsWildcard: boolean): string {
  if (!xIsWildcard && !/[^A-Z\d]|XX/.test(text)) return text;
  return text
    .replace(/--.*/, '')
    .replace(/(?<![a-wyz])x|[*#_]|(?<=.)X{2,}/g, run => ANY.repeat(run.length))
    .replace(/(?<=.)X/g, xIsWildcard ? ANY : 'X')
    .toUpperCase()
    .replace(/[^A-Z\d?]/g, '');
}

export const literal = (code: string): string => code.replaceAll(ANY, '');
export const isMixed = (code: string): boolean =>
  /[A-Z]/.test(code) && /\d/.test(code);
export const shapeOf = (code: string): string =>
  code.replace(/[A-Z]/g, 'A').replace(/\d/g, '0');
