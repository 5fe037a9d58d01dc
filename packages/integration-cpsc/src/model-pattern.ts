/**
 * A pattern is a model prefix in capitals and digits, with these marks:
 *
 *   AB?12        `?` is any one character
 *   PG25|        the model must pause here: PG-25 and PG25A, but not PG250
 *   RGV3$        the model must end here
 *   ESC3..ESC9   every model from the first to the last
 */
export const ANY = '?';
export const PAUSE = '|';
export const END = '$';
export const RANGE = '..';

interface Node<Value> {
  next: Map<string, Node<Value>>;
  values: Value[];
}

const newNode = <Value>(): Node<Value> => ({ next: new Map(), values: [] });

/** Turns 41005..41020 into 41005, …, 41009, 4101? and 41020. */
function coverRange(firstModel: string, lastModel: string): string[] {
  const stem = firstModel.replace(/\d+$/, '');
  const [first, last] = [
    firstModel.slice(stem.length),
    lastModel.slice(stem.length),
  ];
  const patterns: string[] = [];
  for (let value = Number(first); value <= Number(last);) {
    let free = 0;
    while (
      value % 10 ** (free + 1) === 0 &&
      value + 10 ** (free + 1) - 1 <= Number(last)
    ) {
      free += 1;
    }
    const digits = String(value).padStart(first.length, '0');
    patterns.push(digits.slice(0, first.length - free) + ANY.repeat(free));
    value += 10 ** free;
  }
  return patterns.map(pattern => stem + pattern + PAUSE);
}

/** A trie of patterns: a look-up costs the model's length, however many recalls there are. */
export class ModelIndex<Value> {
  private readonly root = newNode<Value>();

  add(pattern: string, value: Value): void {
    const [first = '', last] = pattern.split(RANGE);
    for (const path of last ? coverRange(first, last) : [first]) {
      let node = this.root;
      for (const character of path) {
        const child = node.next.get(character) ?? newNode();
        node.next.set(character, child);
        node = child;
      }
      node.values.push(value);
    }
  }

  find(model: string): Value[] {
    const found: Value[][] = [];
    let nodes = [this.root];
    const collect = (mark: string): void => {
      for (const node of nodes) found.push(node.next.get(mark)?.values ?? []);
    };
    for (const run of model.toUpperCase().match(/[A-Z]+|\d+/g) ?? []) {
      for (const character of run) {
        nodes = nodes
          .flatMap(node => [node.next.get(character), node.next.get(ANY)])
          .filter(node => node !== undefined);
        for (const node of nodes) found.push(node.values);
      }
      collect(PAUSE);
    }
    collect(END);
    return found.flat();
  }
}
