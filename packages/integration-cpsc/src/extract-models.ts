import {
  ACRONYM,
  CAPITALS,
  isCode,
  isMixed,
  literal,
  MONTH_WORD,
  normalise,
  RANGE_WORD,
  shapeOf,
  UNIT_WORD,
  YEAR,
} from './code-shapes';
import { describeWords, type Word } from './description-words';
import { END, PAUSE, RANGE } from './model-pattern';

// Kenmore's models are a maker's code, a dot and a number: 790.40253410.
const MAKER_CODED = /^\d{3}\.(\d{5,})$/;
const ROW_LABEL = /^(?!From|Through)[A-Z][a-z]{2}/;

/** A short code would begin too many unrelated models, unless the notice calls it a prefix. */
function toPattern(code: string, prefix: boolean): string {
  const stem = code.replace(/\?+$/, '');
  if (literal(stem).length >= (isMixed(stem) ? 4 : 5)) return stem;
  if (prefix || (literal(code).length >= 3 && code !== stem)) return code;
  return code + (/^\d{1,3}$/.test(code) ? END : PAUSE);
}

/** The ways in which one printed code can stand on a plate. */
function spellings(text: string): string[] {
  const [first = '', ...alternatives] = text.split('/');
  if (first.length < 5) return [text];
  return [first, ...alternatives.filter(part => part.length >= 5)];
}

/** Reads one passage from left to right: what a code is depends on the codes before it. */
class PassageReader {
  readonly patterns = new Set<string>();
  private readonly words: Word[];
  private readonly xIsWildcard: boolean;
  private readonly models: string[] = [];
  private readonly shapes = new Set<string>();
  private readonly series: string | undefined;
  private rowHasModel = false;
  private at = 0;

  constructor(
    passage: string,
    private readonly titleWords: Set<string>,
  ) {
    this.words = describeWords(passage);
    this.xIsWildcard = /["“]X["”]|\bX (?:can|is|represents|=)/.test(passage);
    this.series = /\b([A-Z]{2,4})[- ][Ss]eries\b/.exec(passage)?.[1];
    for (const word of this.words) {
      if (isCode(word.text)) this.readCode(word);
      else this.readLetters(word);
      this.at += 1;
    }
  }

  private near(offset: number): string {
    return this.words[this.at + offset]?.text ?? '';
  }

  private add(text: string, prefix: boolean): void {
    this.patterns.add(toPattern(normalise(text, this.xIsWildcard), prefix));
  }

  /** Models without a digit: "models AWUF and ACNF", or MDBD after MDB9. */
  private readLetters({ text, topic, listed, prefix }: Word): void {
    if (ROW_LABEL.test(text)) this.rowHasModel = false;
    if (
      !/^[A-Z][A-Z*x-]+$/.test(text) ||
      ACRONYM.test(text) ||
      this.titleWords.has(text)
    )
      return;
    const code = normalise(text, false);
    const continuesList =
      code.length > 3 &&
      this.models.some(
        model =>
          model.length === code.length && model.startsWith(code.slice(0, 3)),
      );
    const isListed =
      topic === 'model' &&
      listed &&
      (text.includes('-') || !/^\d/.test(this.near(1))) &&
      literal(code).length >= (prefix || this.isInShortList() ? 2 : 3);
    if (isListed || continuesList) this.add(text, prefix && code.length > 2);
  }

  /** Two letters alone could be anything, but "models FA, FH and FY" is a list. */
  private isInShortList(): boolean {
    return [-2, -1, 1, 2].some(offset => {
      const other = this.near(offset);
      return /^[A-Z]{2}$/.test(other) && other[0] === this.near(0)[0];
    });
  }

  private readCode(word: Word): void {
    const { text, topic } = word;
    if (this.readModelRange(word)) return;
    if (topic !== 'model' && this.isRangeEnd()) return;
    if (UNIT_WORD.test(this.near(1)) && /^[\d./-]+$/.test(text)) return;
    if (MONTH_WORD.test(this.near(-1)) && text.length <= 4) return;

    const shortNumber = MAKER_CODED.exec(text)?.[1];
    if (shortNumber) {
      for (const spelling of [text, shortNumber]) this.add(spelling, false);
      return;
    }
    // The long numbers that follow a model in its row are its serials and barcode.
    const isLongNumber =
      /^[A-Z]?\d{4}/.test(text) && text.replace(/[^A-WYZ]/g, '').length <= 1;
    if (
      topic === 'table' &&
      this.rowHasModel &&
      isLongNumber &&
      !this.shapes.has(shapeOf(normalise(text, false)))
    )
      return;

    if (this.followsSeriesName(word) || this.sizesOneName(word))
      this.add(this.near(-1) + text, word.prefix);
    if (/^[\d./-]+$/.test(text)) this.readNumber(word);
    else for (const spelling of spellings(text)) this.readMixed(word, spelling);
  }

  /** "41005 through 41020" and "ESC3 through ESC9". Beside serials, only short numbers are models. */
  private readModelRange({ text, topic }: Word): boolean {
    if (topic === 'other' || !RANGE_WORD.test(this.near(1))) return false;
    const [first = '', last = ''] = [text, this.near(2)].map(end =>
      normalise(end, false),
    );
    const shape =
      topic === 'model' ? /^([A-Z]*)\d{1,12}$/ : /^([A-Z]{2,})\d{1,3}$/;
    const stem = shape.exec(first)?.[1];
    const isRange =
      stem !== undefined &&
      stem === shape.exec(last)?.[1] &&
      first.length >= 3 &&
      first.length === last.length &&
      first < last &&
      !YEAR.test(first) &&
      !UNIT_WORD.test(this.near(3));
    if (isRange) this.patterns.add(first + RANGE + last);
    return isRange;
  }

  private isRangeEnd(): boolean {
    const isNumbered = (offset: number): boolean =>
      /[\d*]/.test(this.near(offset));
    const before = CAPITALS.test(this.near(-1)) ? -2 : -1;
    const [first = '', last = '', ...rest] = this.near(0).split('-');
    return (
      (RANGE_WORD.test(this.near(before)) && isNumbered(before - 1)) ||
      (RANGE_WORD.test(this.near(1)) &&
        (isNumbered(2) || (CAPITALS.test(this.near(2)) && isNumbered(3)))) ||
      (rest.length === 0 && first.length > 5 && first.length === last.length)
    );
  }

  /** "ACB 110H-N" and "PowerMax 1200" are each one model. */
  private followsSeriesName({ text, topic, listed }: Word): boolean {
    const previous = this.near(-1);
    return (
      /^\d./.test(text) &&
      topic !== 'other' &&
      !ACRONYM.test(previous) &&
      (CAPITALS.test(previous) || (listed && /^[A-Z]\D+$/.test(previous)))
    );
  }

  /** "Ultra 80, Ultra 105" are models, though nothing calls them so. */
  private sizesOneName({ text, topic }: Word): boolean {
    const name = this.near(-1);
    const isSize = (size: string): boolean => /^\d{2,3}$/.test(size);
    return (
      topic === 'unstated' &&
      isSize(text) &&
      /^[A-Z][a-z]{3,}$/.test(name) &&
      [-3, -2, 2, 3].some(
        offset => this.near(offset - 1) === name && isSize(this.near(offset)),
      )
    );
  }

  private readNumber({ text, topic, listed, prefix }: Word): void {
    if (YEAR.test(text) || /^\d{1,2}\.|\.000$|[/-]$/.test(text)) return;
    const digits = text.replace(/\D/g, '');
    const fewest = topic === 'model' && listed ? 2 : 5;
    if ((topic === 'model' || topic === 'table') && digits.length >= fewest) {
      this.add(digits, prefix && digits.length > 2);
      // "QO-series models 115 and 120" are marked QO115 and QO120.
      if (this.series && listed) this.add(this.series + digits, false);
    }
  }

  private readMixed({ topic, prefix }: Word, spelling: string): void {
    const code = normalise(spelling, this.xIsWildcard);
    const size = literal(code).length;
    const isModel =
      topic === 'other'
        ? // "A1 with serials …, and B2 with serials …" returns to models without saying so.
          size >= 5 && isMixed(code) && this.shapes.has(shapeOf(code))
        : size >= (topic === 'model' ? 2 : isMixed(code) ? 3 : 4);
    if (!isModel) return;
    this.models.push(code);
    this.shapes.add(shapeOf(code));
    this.rowHasModel = true;
    this.add(spelling, prefix);
    // People leave off a last group of letters, such as the fuel in NPE-180A-NG.
    const stem = normalise(
      spelling.replace(/-[A-Z]{1,3}$/, ''),
      this.xIsWildcard,
    );
    if (stem !== code && stem.length >= 5) this.patterns.add(stem + END);
  }
}

/** Where a notice names a family and then lists its recalled members, the list decides. */
function narrowFamilies(patterns: string[]): string[] {
  return patterns.map(pattern => {
    const stem = pattern.replace(PAUSE, '');
    const isFamily =
      stem.length <= 5 &&
      patterns.filter(other => other !== pattern && other.startsWith(stem))
        .length >= 3;
    return isFamily ? stem + END : pattern;
  });
}

/** The model patterns that a recall's prose and flattened tables give. */
export function extractModels(title: string, passages: string[]): string[] {
  const titleWords = new Set(title.split(/[\s,;]+/));
  const patterns = [...passages, title].flatMap(passage =>
    passage ? [...new PassageReader(passage, titleWords).patterns] : [],
  );
  return narrowFamilies([...new Set(patterns)]);
}
