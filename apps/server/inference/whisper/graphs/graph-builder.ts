import onnxProto, { type onnx } from "onnx-proto";

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
export const { DataType } = TensorProto;

const CONTRIB_DOMAIN = "com.microsoft";
const CONTRIB_OPERATORS = new Set([
  "DynamicQuantizeMatMul",
  "Gelu",
  "MatMulIntegerToFloat",
  "MatMulNBits",
  "MultiHeadAttention",
]);

type Attributes = Record<string, number | number[]>;
type TensorData = Float32Array | Int8Array | Uint8Array | BigInt64Array;

function getDataType(data: TensorData): onnx.TensorProto.DataType {
  if (data instanceof Float32Array) return DataType.FLOAT;
  if (data instanceof BigInt64Array) return DataType.INT64;
  return data instanceof Int8Array ? DataType.INT8 : DataType.UINT8;
}

function encodeAttribute([name, value]: [string, number | number[]]): onnx.IAttributeProto {
  return Array.isArray(value)
    ? { name, type: AttributeProto.AttributeType.INTS, ints: value }
    : { name, type: AttributeProto.AttributeType.INT, i: value };
}

/** Collects an ONNX graph. Values are referred to by name; "" omits an optional input. */
export class GraphBuilder {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];

  addInput(name: string, elemType = DataType.FLOAT): string {
    this.inputs.push({ name, type: { tensorType: { elemType } } });
    return name;
  }

  addOutput(name: string, value: string, elemType = DataType.FLOAT): void {
    this.nodes.push({ opType: "Identity", input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType } } });
  }

  addConstant(data: TensorData, dims: number[] = [data.length]): string {
    const name = `constant_${this.initializers.length}`;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.initializers.push({ name, dims, dataType: getDataType(data), rawData });
    return name;
  }

  addScalar(value: number): string {
    return this.addConstant(Float32Array.of(value), []);
  }

  addIntegers(values: number[]): string {
    return this.addConstant(BigInt64Array.from(values, BigInt));
  }

  addNode(opType: string, inputs: string[], attributes: Attributes = {}): string {
    return this.addMultiOutputNode(opType, inputs, ["output"], attributes).output;
  }

  /** Returns the operator's outputs, in order, under `outputKeys`. */
  addMultiOutputNode<Key extends string>(
    opType: string,
    inputs: string[],
    outputKeys: Key[],
    attributes: Attributes = {},
  ): Record<Key, string> {
    const name = `${opType}_${this.nodes.length}`;
    const outputs = Object.fromEntries(outputKeys.map((key) => [key, `${name}_${key}`]));
    this.nodes.push({
      name,
      opType,
      domain: CONTRIB_OPERATORS.has(opType) ? CONTRIB_DOMAIN : "",
      input: inputs,
      output: Object.values(outputs),
      attribute: Object.entries(attributes).map(encodeAttribute),
    });
    return outputs as Record<Key, string>;
  }

  serializeModel(): Uint8Array {
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [
        { domain: "", version: 17 },
        { domain: CONTRIB_DOMAIN, version: 1 },
      ],
      graph: {
        name: "whisper",
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }
}
