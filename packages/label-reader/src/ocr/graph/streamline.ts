// The published networks spell out each activation and learned scale as separate steps. Every one is a
// pass over memory, and makes onnxruntime leave its fast blocked layout. These rewrites compute the
// same function with convolutions, which stay in that layout.
import { attribute, Graph } from './graph';
import type { OnnxNode } from './onnx-file';

const scalarOf = (graph: Graph, node: OnnxNode) =>
  graph.constantOf(node).values[0]!;

/** A convolution that scales and shifts each channel. */
function channelMap(
  graph: Graph,
  input: string,
  channels: number,
  scale: number,
  shift: number,
): OnnxNode {
  const filled = (value: number) => new Float32Array(channels).fill(value);
  return graph.node(
    'Conv',
    [
      input,
      graph.addConstant([channels, 1, 1, 1], filled(scale)),
      graph.addConstant([channels], filled(shift)),
    ],
    attribute.int('group', channels),
  );
}

function foldScalesAfterConvolutions(graph: Graph): void {
  for (const chain of graph.findChains('Conv', 'Mul', 'Add')) {
    const [conv, mul, add] = chain as [OnnxNode, OnnxNode, OnnxNode];
    const [scale, shift] = [scalarOf(graph, mul), scalarOf(graph, add)];
    const [weights, bias] = [
      graph.constantOf(conv, 1),
      graph.constantOf(conv, 2),
    ];
    conv.inputs[1] = graph.addConstant(
      weights.dims,
      weights.values.map(w => w * scale),
    );
    conv.inputs[2] = graph.addConstant(
      bias.dims,
      bias.values.map(b => b * scale + shift),
    );
    graph.replace(chain, [conv]);
  }
}

/** Makes a 1×1 convolution scale and shift its own input. A padded one could not: its border would be wrong. */
function foldScaleBefore(
  graph: Graph,
  conv: OnnxNode,
  scale: number,
  shift: number,
): void {
  const [weights, bias] = [
    graph.constantOf(conv, 1),
    graph.constantOf(conv, 2),
  ];
  const inputs = weights.dims[1]!;
  weights.values.forEach((weight, i) => {
    bias.values[Math.floor(i / inputs)]! += weight * shift;
  });
  conv.inputs[1] = graph.addConstant(
    weights.dims,
    weights.values.map(w => w * scale),
  );
  conv.inputs[2] = graph.addConstant(bias.dims, bias.values);
}

function fuseHardSwishes(graph: Graph): void {
  for (const [conv, ...chain] of graph.findChains(
    'Conv',
    'Add',
    'Clip',
    'Mul',
    'Div',
    'Mul',
    'Add',
  )) {
    const [mul, add] = chain.slice(-2) as [OnnxNode, OnnxNode];
    const [scale, shift] = [scalarOf(graph, mul), scalarOf(graph, add)];
    const input = conv!.outputs[0]!;
    const channels = graph.constantOf(conv!, 1).dims[0]!;
    // The runtime runs a hard sigmoid in its blocked layout only as part of a convolution.
    const copy = channelMap(graph, input, channels, 1, 0);
    const gate = graph.node(
      'HardSigmoid',
      [...copy.outputs],
      attribute.float('alpha', 1 / 6),
      attribute.float('beta', 0.5),
    );
    const swish = graph.node('Mul', [input, gate.outputs[0]!]);
    const nodes = [copy, gate, swish];
    const readers = graph.readersOf(add);
    if (
      readers.every(
        reader =>
          reader.op === 'Conv' && graph.constantOf(reader, 1).dims[3] === 1,
      )
    ) {
      readers.forEach(reader => foldScaleBefore(graph, reader, scale, shift));
    } else {
      nodes.push(channelMap(graph, swish.outputs[0]!, channels, scale, shift));
    }
    graph.replace(chain, nodes);
  }
}

function streamlineBackbone(model: Uint8Array): Graph {
  const graph = new Graph(model);
  foldScalesAfterConvolutions(graph);
  fuseHardSwishes(graph);
  return graph;
}

/**
 * The detector ends with two 2×2 transposed convolutions, which the runtime is slow at. They become 1×1
 * convolutions that work out the 16 pixels of each 4×4 cell as channels, and one step that lays them out.
 */
function flattenUpsampling(graph: Graph): void {
  const [chain] = graph.findChains(
    'ConvTranspose',
    'Add',
    'BatchNormalization',
    'Relu',
    'ConvTranspose',
    'Add',
    'Sigmoid',
  );
  const [first, firstBias, norm, , second, secondBias] = chain as [
    OnnxNode,
    OnnxNode,
    OnnxNode,
    OnnxNode,
    OnnxNode,
    OnnxNode,
  ];
  const { values: weights, dims } = graph.constantOf(first, 1);
  const channels = dims[0]!;
  const wide = 4 * channels;
  const perQuarter = (node: OnnxNode, index?: number) => {
    const { values } = graph.constantOf(node, index);
    return graph.addConstant(
      [wide],
      Float32Array.from({ length: wide }, (_, i) => values[i % channels]!),
    );
  };
  const quarterWeights = Float32Array.from(
    { length: wide * channels },
    (_, i) => {
      const [output, input] = [Math.floor(i / channels), i % channels];
      return weights[
        (input * channels + (output % channels)) * 4 +
          Math.floor(output / channels)
      ]!;
    },
  );
  const last = graph.constantOf(second, 1).values;
  const pixelWeights = new Float32Array(16 * wide);
  for (let pixel = 0; pixel < 16; pixel++) {
    const [row, column] = [pixel >> 2, pixel & 3];
    const quarter = (row >> 1) * 2 + (column >> 1);
    for (let channel = 0; channel < channels; channel++) {
      pixelWeights[pixel * wide + quarter * channels + channel] =
        last[channel * 4 + (row & 1) * 2 + (column & 1)]!;
    }
  }
  const quarters = graph.node('Conv', [
    first.inputs[0]!,
    graph.addConstant([wide, channels, 1, 1], quarterWeights),
    perQuarter(firstBias),
  ]);
  const normed = graph.node(
    norm.op,
    [...quarters.outputs, ...[1, 2, 3, 4].map(i => perQuarter(norm, i))],
    ...norm.attributes,
  );
  const relu = graph.node('Relu', [...normed.outputs]);
  const pixels = graph.node('Conv', [
    ...relu.outputs,
    graph.addConstant([16, wide, 1, 1], pixelWeights),
    graph.addConstant(
      [16],
      new Float32Array(16).fill(scalarOf(graph, secondBias)),
    ),
  ]);
  const sigmoid = graph.node('Sigmoid', [...pixels.outputs]);
  const layout = graph.node(
    'DepthToSpace',
    [...sigmoid.outputs],
    attribute.int('blocksize', 4),
  );
  graph.replace(chain!, [quarters, normed, relu, pixels, sigmoid, layout]);
}

export function streamlineDetector(model: Uint8Array): Uint8Array {
  const graph = streamlineBackbone(model);
  flattenUpsampling(graph);
  return graph.toBytes();
}

/** The recogniser averages its last three rows, which ties it to one line height. This averages however many there are. */
function acceptAnyHeight(graph: Graph): void {
  const [chain] = graph.findChains('AveragePool');
  const rows = graph.node(
    'ReduceMean',
    [...chain![0]!.inputs],
    attribute.ints('axes', 2),
  );
  const pairs = graph.node(
    'AveragePool',
    [...rows.outputs],
    attribute.ints('kernel_shape', 1, 2),
    attribute.ints('strides', 1, 2),
  );
  graph.replace(chain!, [rows, pairs]);
  graph.freeInputDimension(2);
}

/** Also drops every class but the `kept` ones, so that no stroke is taken for a Chinese character. */
export function streamlineRecogniser(
  model: Uint8Array,
  kept: number[],
): Uint8Array {
  const graph = streamlineBackbone(model);
  acceptAnyHeight(graph);
  for (const node of graph
    .findChains('MatMul', 'Add', 'Softmax')
    .at(-1)!
    .slice(0, 2)) {
    const { dims, values } = graph.constantOf(node, 1);
    const classes = dims.at(-1)!;
    node.inputs[1] = graph.addConstant(
      dims.with(-1, kept.length),
      Float32Array.from(
        { length: (values.length / classes) * kept.length },
        (_, i) =>
          values[
            Math.floor(i / kept.length) * classes + kept[i % kept.length]!
          ]!,
      ),
    );
  }
  return graph.toBytes();
}
