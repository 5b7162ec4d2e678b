import type { Language } from "@/packages/contract";

export interface ScoredToken {
  tokenId: number;
  logProbability: number;
}

/** The distribution of the token that follows a node. */
export interface Prediction {
  /** The likeliest tokens, in descending order. */
  candidates: ScoredToken[];
  /** Meaningful after the start token. */
  controlLogProbabilities: Record<Language | "noSpeech", number>;
}

export interface DecoderBatch {
  tokenIds: Int32Array;
  positions: Int32Array;
  /** One row per token, with a column for every token of this and earlier batches; 0 where it attends. */
  attentionBias: Float32Array;
}

/** Appends the batch to its key-value cache and returns one prediction per token. */
export type Decoder = (batch: DecoderBatch) => Promise<Prediction[]>;

export interface TokenNode {
  readonly tokenId: number;
  readonly position: number;
  readonly parent?: TokenNode;
  readonly children: Map<number, TokenNode>;
  cacheIndex?: number;
  prediction?: Prediction;
}

const MASKED_SCORE = -1e9;

/**
 * Memoizes the decoder over a trie of token sequences. A token attends to its ancestors only, so rejected
 * speculations and both languages stay in one append-only cache, which is never truncated.
 */
export class TokenTree {
  /** The empty sequence. */
  readonly root: TokenNode = { tokenId: -1, position: -1, children: new Map() };
  private cacheLength = 0;

  constructor(private readonly decoder: Decoder) {}

  /** Returns the node reached from `start` through `tokenIds`, without running the decoder. */
  addPath(start: TokenNode, tokenIds: number[]): TokenNode {
    return tokenIds.reduce((parent, tokenId) => {
      if (!parent.children.has(tokenId)) {
        parent.children.set(tokenId, { tokenId, parent, position: parent.position + 1, children: new Map() });
      }
      return parent.children.get(tokenId)!;
    }, start);
  }

  /** Sets the prediction of `end` and its ancestors, in at most one decoder pass. */
  async evaluatePath(end: TokenNode): Promise<void> {
    const batch = getPath(end).filter((node) => !node.prediction);
    if (batch.length === 0) return;
    for (const node of batch) node.cacheIndex = this.cacheLength++;

    const attentionBias = new Float32Array(batch.length * this.cacheLength).fill(MASKED_SCORE);
    batch.forEach((node, row) => {
      for (const ancestor of getPath(node)) attentionBias[row * this.cacheLength + ancestor.cacheIndex!] = 0;
    });
    const predictions = await this.decoder({
      tokenIds: Int32Array.from(batch, (node) => node.tokenId),
      positions: Int32Array.from(batch, (node) => node.position),
      attentionBias,
    });
    batch.forEach((node, row) => (node.prediction = predictions[row]));
  }
}

/** Returns the nodes from the first token to `end`. */
function getPath(end: TokenNode): TokenNode[] {
  const path: TokenNode[] = [];
  for (let node = end; node.parent; node = node.parent) path.push(node);
  return path.reverse();
}
