import type { GraphContext } from "./layers";

/** Values further than this below the maximum, in log10 units, are clamped. */
const DYNAMIC_RANGE = 8;

/** Returns [2 × binCount, windowSize]: the Hann-windowed cosines of each bin, then the sines. */
function createFourierBasis(windowSize: number, binCount: number): Float32Array {
  return Float32Array.from({ length: 2 * binCount * windowSize }, (_, index) => {
    const row = Math.floor(index / windowSize);
    const phase = (2 * Math.PI * (index % windowSize)) / windowSize;
    const wave = row < binCount ? Math.cos(row * phase) : Math.sin((row - binCount) * phase);
    return wave * 0.5 * (1 - Math.cos(phase));
  });
}

/**
 * Adds Whisper's log-mel spectrogram of `samples` [1, 1, sampleCount], which start half a window early.
 * As a convolution the transform runs on the encoder's threads and matrix kernels.
 */
export function addLogMel({ graph, config }: GraphContext, samples: string): string {
  const { windowSize, hopSize, melFilters } = config;
  const binCount = windowSize / 2 + 1;
  const basis = graph.addConstant(createFourierBasis(windowSize, binCount), [2 * binCount, 1, windowSize]);
  const spectrum = graph.addNode("Conv", [samples, basis], { strides: [hopSize] });
  // Each filter appears twice, which sums the squared real and imaginary parts.
  const filterValues = Float32Array.from(melFilters.flatMap((filter) => [...filter, ...filter]));
  const filters = graph.addConstant(filterValues, [melFilters.length, 2 * binCount]);
  const power = graph.addNode("MatMul", [filters, graph.addNode("Mul", [spectrum, spectrum])]);

  const naturalLog = graph.addNode("Log", [graph.addNode("Max", [power, graph.addScalar(1e-10)])]);
  const logPower = graph.addNode("Mul", [naturalLog, graph.addScalar(Math.LOG10E)]);
  const floor = graph.addNode("Sub", [
    graph.addNode("ReduceMax", [logPower]),
    graph.addScalar(DYNAMIC_RANGE),
  ]);
  const scaled = graph.addNode("Div", [graph.addNode("Max", [logPower, floor]), graph.addScalar(4)]);
  return graph.addNode("Add", [scaled, graph.addScalar(1)]);
}
