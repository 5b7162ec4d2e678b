/** Samples per encoder frame. */
export const FRAME_SAMPLES = 320;
/** Frames in the 30-second window that Whisper was trained on. */
export const WINDOW_FRAMES = 1_500;

/** Frames of silence that are appended to the audio. */
export interface Padding {
  /** These keep consecutive positions. */
  denseFrameCount: number;
  /** These are spread over the rest of the window. */
  sparseFrameCount: number;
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
  const remainingCount = WINDOW_FRAMES - denseCount;
  const sparseCount = Math.min(padding.sparseFrameCount, remainingCount);
  const stride = (remainingCount - 1) / Math.max(sparseCount - 1, 1);
  const positions = Int32Array.from({ length: denseCount + sparseCount }, (_, index) =>
    index < denseCount ? index : denseCount + Math.round((index - denseCount) * stride),
  );
  // The last frame borders the convolution's zero padding, so it represents only itself.
  const keyBias = new Float32Array(positions.length).fill(
    Math.log(remainingCount / sparseCount),
    denseCount,
    -1,
  );
  return { positions, keyBias };
}
