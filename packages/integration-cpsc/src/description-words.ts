/**
 * What the surrounding text says that a code is. `table` follows a heading that names both
 * models and something else, such as "Model Serial Number UPC".
 */
export type Topic = 'model' | 'other' | 'table' | 'unstated';

export interface Word {
  text: string;
  topic: Topic;
  /** In the list that directly follows "models", with no prose between. */
  listed: boolean;
  /** After "beginning with" or the like. */
  prefix: boolean;
}

const MODEL_CUE =
  /^(?:models?|catalog(?:ue)?|skus?|item|series)(?:numbers?)?$/i;
const OTHER_CUE =
  /^(?:serials?|s\/n|upcs?|dates?|lots?|batch|call|phone|part|p\/n|pnc)$/i;
const PREFIX_CUE = /^(?:begin(?:s|ning)?|start(?:s|ing)?|prefix(?:es)?)$/i;
const LIST_WORD =
  /^(?:numbers?|nos?|names?|designations?|and|or|and\/or|are|is|with|include[sd]?|including|in|the|this|recall(?:ed)?|that|following|of|letters|through|thru|to|s)$/;
const ABBREVIATION = /^(?:nos?|inc|co|corp|cu|ft|[a-z]|(?:[a-z]\.)+[a-z])$/i;

// Reaches back only to a capitalised word, since a flattened table has no full stop after it.
const EXCLUSION =
  /\b[A-Z][a-z]+ (?:(?![A-Z][a-z])[^.;,]){0,120}? (?:is|are) not (?:included|affected|involved|recalled|part of|subject to)/g;
const ADDRESS = /\b(?:https?:\/\/|www\.)\S+/g;
const PHONE = /(?:\(\d{3}\) ?|\b(?:1-)?\d{3}-)\d{3}-\d{4}\b/g;
const WORD = /[\p{L}\d*][\p{L}\d*#_./-]*|(?<= )-(?= )|[.:]/gu;

/** Splits prose or a flattened table into words, each with what the text says about it. */
export function describeWords(passage: string): Word[] {
  const cleaned = passage
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/~/g, ' - ')
    .replace(/(?<=[a-z\d.])(?=Model|Serial)/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/(\d),(?=\d{3}\b)(?!\d{3},\d{3},)/g, '$1.')
    .replace(ADDRESS, '.')
    .replace(PHONE, '')
    .replace(EXCLUSION, '');
  const words: Word[] = [];
  let topic: Topic = 'unstated';
  let listed = false;
  let prefix = false;
  let codeSinceCue = false;
  for (const raw of cleaned.match(WORD) ?? []) {
    const text = raw.endsWith('.') ? raw.replace(/\.+$/, '') : raw;
    const cue = MODEL_CUE.test(text)
      ? 'model'
      : OTHER_CUE.test(text) && 'other';
    if (cue) {
      const sameHeading: boolean =
        topic !== 'unstated' && topic !== cue && !codeSinceCue;
      // "Series" also occurs inside a table's rows, where it changes nothing.
      if (/^series$/i.test(text) && topic !== 'unstated') continue;
      topic = sameHeading ? 'table' : cue;
      listed = cue === 'model';
      prefix &&= !codeSinceCue;
      codeSinceCue = false;
    } else if (PREFIX_CUE.test(text)) {
      prefix = topic === 'model' || prefix || /^prefix/i.test(text);
    } else if (text === ':') {
      listed = topic === 'model';
    } else if (text) {
      if (/^[a-z-]{2,}$/.test(text) && !LIST_WORD.test(text)) listed = false;
      codeSinceCue ||= /\d/.test(text);
      words.push({ text, topic, listed, prefix });
    }
    if (raw.endsWith('.') && !ABBREVIATION.test(text)) {
      topic = 'unstated';
      listed = prefix = codeSinceCue = false;
    }
  }
  return words;
}
