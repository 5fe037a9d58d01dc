import {
  decodeModel,
  encodeModel,
  type OnnxAttribute,
  type OnnxModel,
  type OnnxNode,
  type OnnxTensor,
} from './onnx-file';

const FLOAT_TENSOR = 1;

export const attribute = {
  float: (name: string, f: number): OnnxAttribute => ({ name, type: 1, f }),
  int: (name: string, i: number): OnnxAttribute => ({ name, type: 2, i }),
  ints: (name: string, ...ints: number[]): OnnxAttribute => ({
    name,
    type: 7,
    ints,
  }),
};

/** An ONNX network, opened for editing. */
export class Graph {
  nodes: OnnxNode[] = [];
  private readonly model: OnnxModel;
  private readonly constants = new Map<string, OnnxTensor>();
  private names = 0;

  constructor(bytes: Uint8Array) {
    this.model = decodeModel(bytes);
    for (const node of this.model.graph.nodes) {
      if (node.op !== 'Constant') this.nodes.push(node);
      else this.constants.set(node.outputs[0]!, node.attributes[0]!.t!);
    }
  }

  /** Lets one of the input's dimensions have any size. */
  freeInputDimension(index: number): void {
    this.model.graph.inputs[0]!.type.tensor.shape.dims[index] = {
      name: this.freshName(),
    };
  }

  freshName(): string {
    return `edit_${this.names++}`;
  }

  addConstant(dims: number[], values: Float32Array): string {
    const name = this.freshName();
    const raw = new Uint8Array(values.buffer);
    this.constants.set(name, { dims, type: FLOAT_TENSOR, raw });
    return name;
  }

  /** A copy of one of a node's constant inputs; without an index, of its first. */
  constantOf(
    node: OnnxNode,
    index?: number,
  ): { dims: number[]; values: Float32Array } {
    const name =
      index === undefined
        ? node.inputs.find(input => this.constants.has(input))
        : node.inputs[index];
    const { dims, raw, floats = [] } = this.constants.get(name!)!;
    return {
      dims,
      values: raw?.length
        ? new Float32Array(new Uint8Array(raw).buffer)
        : Float32Array.from(floats),
    };
  }

  hasConstant(node: OnnxNode): boolean {
    return node.inputs.some(input => this.constants.has(input));
  }

  readersOf(node: OnnxNode): OnnxNode[] {
    return this.nodes.filter(other => other.inputs.includes(node.outputs[0]!));
  }

  /** Each run of consecutive nodes with these operators, in which every node feeds the next. */
  findChains(...ops: string[]): OnnxNode[][] {
    return this.nodes
      .map((_, start) => this.nodes.slice(start, start + ops.length))
      .filter(chain =>
        ops.every(
          (op, i) =>
            chain[i]?.op === op &&
            (i === 0 || chain[i].inputs.includes(chain[i - 1]!.outputs[0]!)),
        ),
      );
  }

  node(op: string, inputs: string[], ...attributes: OnnxAttribute[]): OnnxNode {
    return { op, inputs, outputs: [this.freshName()], attributes };
  }

  /** Swaps a run of nodes for others, the last of which takes over the run's output. */
  replace(chain: OnnxNode[], nodes: OnnxNode[]): void {
    nodes.at(-1)!.outputs = chain.at(-1)!.outputs;
    this.nodes.splice(this.nodes.indexOf(chain[0]!), chain.length, ...nodes);
  }

  toBytes(): Uint8Array {
    const used = new Set(this.nodes.flatMap(node => node.inputs));
    const initializers = [...this.constants]
      .filter(([name]) => used.has(name))
      .map(([name, tensor]) => ({ ...tensor, name }));
    return encodeModel({
      ...this.model,
      graph: { ...this.model.graph, nodes: this.nodes, initializers },
    });
  }
}
