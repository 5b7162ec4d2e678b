import { predictContinuation } from "./speculation";
import type { TokenNode, TokenTree } from "./token-tree";
import type { Vocabulary } from "./vocabulary";

export interface SearchOptions {
  vocabulary: Pick<Vocabulary, "endTokenId" | "isTokenAllowed">;
  /** 1 is greedy decoding. */
  beamWidth: number;
  /** Expected tokens. They save decoder passes and never change the result. */
  hypothesis: number[];
  /** Abandons a sequence before its end token. */
  shouldTruncate(tokenIds: number[]): boolean;
}

export interface Sequence {
  /** Without the end token. */
  tokenIds: number[];
  /** One per token, and one for the end token if it was reached. */
  logProbabilities: number[];
  /** Sum of `logProbabilities`. */
  score: number;
  status: "active" | "complete" | "truncated";
}

interface Beam extends Sequence {
  node: TokenNode;
}

/** Beams further than this below the best log probability are dropped, so clear speech costs one beam. */
const BEAM_MARGIN = 2.5;
/** Tokens after the first mismatch are wasted work, which bounds the useful length of a speculation. */
const MAX_SPECULATED_TOKENS = 12;

export function getMeanLogProbability(sequence: Sequence): number {
  return sequence.score / Math.max(sequence.logProbabilities.length, 1);
}

/** Adds the expected continuation of `tokenIds`, which end at `node`, and returns its last node. */
export function addSpeculation(
  tree: TokenTree,
  node: TokenNode,
  tokenIds: number[],
  hypothesis: number[],
): TokenNode {
  return tree.addPath(node, predictContinuation(tokenIds, hypothesis).slice(0, MAX_SPECULATED_TOKENS));
}

function expandBeam(tree: TokenTree, beam: Beam, options: SearchOptions): Beam[] {
  const { vocabulary, beamWidth, shouldTruncate } = options;
  const { candidates } = beam.node.prediction!;
  const allowed = candidates.filter(({ tokenId }) => vocabulary.isTokenAllowed(tokenId, beam.node.tokenId));
  if (allowed.length === 0) allowed.push({ ...candidates.at(-1)!, tokenId: vocabulary.endTokenId });

  return allowed.slice(0, beamWidth).map(({ tokenId, logProbability }) => {
    const scores = {
      logProbabilities: [...beam.logProbabilities, logProbability],
      score: beam.score + logProbability,
    };
    if (tokenId === vocabulary.endTokenId) return { ...beam, ...scores, status: "complete" };
    const tokenIds = [...beam.tokenIds, tokenId];
    const status = shouldTruncate(tokenIds) ? "truncated" : "active";
    return { ...scores, tokenIds, status, node: tree.addPath(beam.node, [tokenId]) };
  });
}

/** Returns the continuation of `prompt` with the highest mean log probability. */
export async function searchBeams(
  tree: TokenTree,
  prompt: TokenNode,
  options: SearchOptions,
): Promise<Sequence> {
  let active: Beam[] = [{ node: prompt, tokenIds: [], logProbabilities: [], score: 0, status: "active" }];
  const finished: Beam[] = [];
  while (active[0]) {
    const nodes = active.map((beam) => beam.node);
    if (nodes.some((node) => !node.prediction)) {
      const speculation = addSpeculation(tree, active[0].node, active[0].tokenIds, options.hypothesis);
      await tree.evaluateNodes([...nodes, speculation]);
    }
    const expanded = active
      .flatMap((beam) => expandBeam(tree, beam, options))
      .sort((first, second) => second.score - first.score)
      .slice(0, options.beamWidth);
    const bestScore = Math.max(...[...expanded, ...finished].map((beam) => beam.score));
    const retained = expanded.filter((beam) => beam.score >= bestScore - BEAM_MARGIN);
    finished.push(...retained.filter((beam) => beam.status !== "active"));
    active = retained.filter((beam) => beam.status === "active");
  }
  return finished.reduce((best, beam) =>
    getMeanLogProbability(beam) > getMeanLogProbability(best) ? beam : best,
  );
}
