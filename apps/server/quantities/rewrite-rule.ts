/** The whole match, then the capture groups. A group that did not participate is "". */
type Captures = [string, string, string, string, string, string];

export interface MatchContext {
  before: string;
  after: string;
}

/** Returns the replacement, or undefined to keep the match. */
type Rewriter = (captures: Captures, context: MatchContext) => string | undefined;

export type RewriteRule = (text: string) => string;

/** `pattern` ignores letter case and must have no named group. A string `rewriter` may use `$1`. */
export function createRule(pattern: string, rewriter: string | Rewriter): RewriteRule {
  const expression = new RegExp(pattern, "gi");
  if (typeof rewriter === "string") return (text) => text.replace(expression, rewriter);
  return (text) =>
    text.replace(expression, (match: string, ...rest: unknown[]) => {
      const index = rest.at(-2) as number;
      const captures = [match, ...rest.slice(0, -2).map((group) => group ?? "")] as Captures;
      return (
        rewriter(captures, { before: text.slice(0, index), after: text.slice(index + match.length) }) ?? match
      );
    });
}

/** Each rule sees the output of the one before it. */
export function applyRules(text: string, rules: readonly RewriteRule[]): string {
  return rules.reduce((result, rule) => rule(result), text);
}
