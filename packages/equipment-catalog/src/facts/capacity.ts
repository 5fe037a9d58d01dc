import type { CapacityRuleFact } from './shapes';

const COOLING = [
  'air-conditioner',
  'heat-pump',
  'geothermal-heat-pump',
  'packaged-unit',
  'air-handler',
];
const TANKS = ['water-heater'];

/** The first rule that matches decides, so a maker's own layout comes before the general one. */
export const CAPACITY_RULE_FACTS: CapacityRuleFact[] = [
  {
    types: COOLING,
    brands: ['Trane', 'American Standard'],
    pattern: /^\d[A-Z][A-Z\d][A-Z]\d0(18|24|30|36|42|48|60)/,
    unit: 'tons',
    source: 'tonnage',
  },
  {
    types: COOLING,
    brands: ['Carrier'],
    pattern: /^2\d[A-Z]{3}\d(18|24|30|36|42|48|60)/,
    unit: 'tons',
    source: 'tonnage',
  },
  {
    types: COOLING,
    brands: ['Goodman', 'Amana'],
    pattern: /^[A-Z]{3,4}(?:1\d|[A-Z]\d)0(18|24|30|36|42|48|60)/,
    unit: 'tons',
    source: 'tonnageExamples',
  },
  {
    types: COOLING,
    brands: ['Rheem', 'Ruud'],
    pattern: /^R[AP][12]\d(18|24|30|36|42|48|60)[A-Z]/,
    unit: 'tons',
    source: 'general',
  },
  {
    types: COOLING,
    pattern: /[A-Z]\d?-?0(18|24|30|36|42|48|60)/,
    unit: 'tons',
    source: 'tonnage',
  },
  {
    types: COOLING,
    pattern: /^\d{0,2}[A-Z]+(?:\d{1,2}[A-Z]+)?-?(18|24|30|36|42|48|60)(?!\d)/,
    unit: 'tons',
    source: 'tonnageExamples',
  },
  {
    types: ['mini-split'],
    pattern: /^[A-Z\d-]*?[A-Z]-?0?(09|12|15|18|24|30|36|42|48)(?!\d)/,
    unit: 'BTU/h',
    source: 'tonnage',
  },
  {
    types: ['furnace'],
    brands: ['Goodman', 'Amana'],
    pattern: /^[AG][A-Z][A-Z9][A-Z](?:80|9\d)(0[3-9]0|1[0-4]0)\d[A-D]/,
    unit: 'BTU/h',
    source: 'goodmanSpecs',
  },
  {
    types: ['furnace'],
    brands: ['Goodman', 'Janitrol'],
    pattern: /^G[A-Z]{2,3}-?(0[4-9][05]|1[0-5][05])/,
    unit: 'BTU/h',
    source: 'inspectorsForum',
  },
  {
    types: ['furnace'],
    brands: ['Carrier'],
    pattern: /^5[89][A-Z]{2}(?:\d[A-Z]|[A-Z])(0[2-9]\d|1[0-5]\d)/,
    unit: 'BTU/h',
    source: 'general',
  },
  {
    types: ['furnace'],
    brands: ['Trane', 'American Standard'],
    pattern: /^(?:S[89][A-Z]\d|[TA][UD][A-Z][12M])[A-D](0[4-9]0|1[0-4]0)/,
    unit: 'BTU/h',
    source: 'general',
  },
  {
    types: ['furnace'],
    brands: ['York', 'Coleman', 'Luxaire'],
    pattern: /^T[A-Z][89][A-Z](0[2-9]\d|1[0-3]0)/,
    unit: 'BTU/h',
    source: 'general',
  },
  {
    types: ['furnace'],
    brands: ['Lennox'],
    pattern: /^[A-Z]{2,3}\d{2,3}(?:UH|DF)(0[3-9]\d|1[0-3]\d)/,
    unit: 'BTU/h',
    source: 'general',
  },
  {
    types: TANKS,
    brands: ['Rheem'],
    pattern: /^X[GE](\d{2})[TMS]\d{2}/,
    unit: 'gal',
    source: 'hotWaterMath',
  },
  {
    types: TANKS,
    brands: ['Rheem', 'Ruud'],
    pattern: /^PRO-?[GE](\d{2})/,
    unit: 'gal',
    source: 'general',
  },
  {
    types: TANKS,
    brands: ['Bradford White'],
    pattern: /^R[GE]\d(\d{2})[TSLH]\d/,
    unit: 'gal',
    source: 'hotWaterMath',
  },
];
