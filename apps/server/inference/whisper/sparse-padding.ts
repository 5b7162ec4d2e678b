/** Samples per encoder frame. */
export const FRAME_SAMPLES = 320;
/** Frames in the 30-second window that Whisper was trained on. */
export const WINDOW_FRAMES = 1_500;

/** Frames of silence that are appended to the audio. */
export interface Padding {
  /** These keep consecutive positions. */
  denseFrameCount: number;
  /** The rest of the window is sampled at this interval. */
  sparseStride: number;
}

export interface FrameLayout {
  /** Position in the window of each frame that the encoder computes. */
  positions: Int32Array;
  /** Added to every attention score of the frame as a key, in the encoder and in the decoder. */
  keyBias: Float32Array;
}

/**
 * Whisper repeats itself unless its window is filled with silence. A sample of that silence has the same
 * effect if attention weights each sampled frame by the number of frames that it represents.
 */
export function createFrameLayout(sampleCount: number, padding: Padding): FrameLayout {
  if (sampleCount > WINDOW_FRAMES * FRAME_SAMPLES) {
    throw new RangeError(`sampleCount ${sampleCount} exceeds the window of ${WINDOW_FRAMES * FRAME_SAMPLES}`);
  }
  const audioFrameCount = Math.ceil(sampleCount / FRAME_SAMPLES);
  const denseCount = Math.min(audioFrameCount + padding.denseFrameCount, WINDOW_FRAMES);
  const positions = Array.from({ length: denseCount }, (_, index) => index);
  const lastPosition = WINDOW_FRAMES - 1;
  // Counted from the end of the window, so that audio of any length gets the same positions.
  const { sparseStride: stride } = padding;
  const maxSparsePosition = lastPosition - Math.floor(stride / 2);
  for (let position = maxSparsePosition; position >= denseCount + stride / 3; position -= stride) {
    positions.splice(denseCount, 0, position);
  }
  const sparseBias = Math.log((lastPosition - denseCount) / (positions.length - denseCount));
  // The last frame borders the convolution's zero padding, so it represents only itself.
  if (denseCount <= lastPosition) positions.push(lastPosition);
  return {
    positions: Int32Array.from(positions),
    keyBias: new Float32Array(positions.length).fill(sparseBias, denseCount, -1),
  };
}
