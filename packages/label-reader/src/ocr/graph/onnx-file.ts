import protobuf from 'protobufjs';

// The fields of onnx.proto that our two networks use.
const modelType = protobuf
  .parse(
    `syntax = "proto2";
    message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated bytes opsets = 8; }
    message Graph { repeated Node nodes = 1; optional string name = 2; repeated Tensor initializers = 5;
      repeated Value inputs = 11; repeated Value outputs = 12; }
    message Value { optional string name = 1; optional Type type = 2; }
    message Type { optional TensorType tensor = 1; }
    message TensorType { optional int32 element = 1; optional Shape shape = 2; }
    message Shape { repeated Dimension dims = 1; }
    message Dimension { optional int64 size = 1; optional string name = 2; }
    message Node { repeated string inputs = 1; repeated string outputs = 2; optional string op = 4;
      repeated Attribute attributes = 5; }
    message Attribute { optional string name = 1; optional float f = 2; optional int64 i = 3; optional bytes s = 4;
      optional Tensor t = 5; repeated int64 ints = 8; optional int32 type = 20; }
    message Tensor { repeated int64 dims = 1; optional int32 type = 2; repeated float floats = 4;
      repeated int32 int32s = 5; repeated int64 int64s = 7; optional string name = 8; optional bytes raw = 9; }`,
  )
  .root.lookupType('Model');

export interface OnnxTensor {
  name?: string;
  dims: number[];
  type: number;
  floats?: number[];
  raw?: Uint8Array;
}

export interface OnnxAttribute {
  name: string;
  type: number;
  f?: number;
  i?: number;
  ints?: number[];
  t?: OnnxTensor;
}

export interface OnnxNode {
  op: string;
  inputs: string[];
  outputs: string[];
  attributes: OnnxAttribute[];
}

export interface OnnxModel {
  graph: {
    nodes: OnnxNode[];
    initializers: OnnxTensor[];
    inputs: {
      type: { tensor: { shape: { dims: { size?: number; name?: string }[] } } };
    }[];
  };
}

export function decodeModel(bytes: Uint8Array): OnnxModel {
  return modelType.toObject(modelType.decode(bytes), {
    longs: Number,
    arrays: true,
  }) as OnnxModel;
}

export function encodeModel(model: OnnxModel): Uint8Array {
  return modelType.encode(model).finish();
}
