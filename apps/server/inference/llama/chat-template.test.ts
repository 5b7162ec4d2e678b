import type { GgufFileInfo } from "node-llama-cpp";
import { expect, test } from "vitest";
import { createTranslator } from "../translator";
import { renderChatTemplate } from "./chat-template";

// Minimal templates with the turn structure of the published ones.
const HUNYUAN_TEMPLATE = `<｜hy_begin▁of▁sentence｜>
{%- for turn in messages -%}
  {%- if turn.role == "system" -%}{{ turn.content }}<｜hy_place▁holder▁no▁3｜>
  {%- elif turn.role == "user" -%}<｜hy_User｜>{{ turn.content }}
  {%- else -%}<｜hy_Assistant｜>{{ turn.content }}<｜hy_place▁holder▁no▁2｜>
  {%- endif -%}
{%- endfor -%}
{{ "<｜hy_Assistant｜>" if add_generation_prompt else "<｜hy_place▁holder▁no▁8｜>" }}`;

const QWEN_3_5_TEMPLATE = String.raw`{%- for turn in messages -%}
  {{- "<|im_start|>" + turn.role + "\n" -}}
  {%- if turn.role == "assistant" and loop.last -%}
    {{- "<think>\n" + (turn.reasoning_content or "") + "\n</think>\n\n" -}}
  {%- endif -%}
  {{- turn.content + "<|im_end|>\n" -}}
{%- endfor -%}
{%- if add_generation_prompt -%}
  {{- "<|im_start|>assistant\n<think>\n" + ("" if enable_thinking else "\n</think>\n\n") -}}
{%- endif -%}`;

function renderPrompt(architecture: string, template: string | undefined, message: string): string {
  const fileInfo = { metadata: { general: { architecture }, tokenizer: { chat_template: template } } };
  const { prefix, suffix } = renderChatTemplate({ fileInfo: fileInfo as GgufFileInfo });
  return prefix.toString() + message + suffix.toString();
}

test.each([
  { srcLang: "en", text: "No fever?", target: "中文" },
  { srcLang: "zh", text: "我没有发烧。", target: "英语" },
] as const)("Hy-MT2 receives its published prompt from $srcLang", async ({ srcLang, text, target }) => {
  const translator = createTranslator<null>({
    generateText: async ({ prompt }) => renderPrompt("hunyuan-dense", HUNYUAN_TEMPLATE, prompt),
  });
  expect(await translator.translate({ text, srcLang }, null)).toBe(
    `<｜hy_begin▁of▁sentence｜><｜hy_User｜>将以下文本翻译为${target}，注意只需要输出翻译后的结果，不要额外解释：\n\n${text}<｜hy_Assistant｜>`,
  );
});

test("Qwen3.5 receives no system message, and a closed empty thought", () => {
  expect(renderPrompt("qwen35", QWEN_3_5_TEMPLATE, "Summarize.")).toBe(
    "<|im_start|>user\nSummarize.<|im_end|>\n<|im_start|>assistant\n<think>\n\n</think>\n\n",
  );
});

test("a Qwen model without thoughts receives none", () => {
  expect(renderPrompt("qwen2", QWEN_3_5_TEMPLATE.replaceAll("<think>", ""), "Hello")).toBe(
    "<|im_start|>user\nHello<|im_end|>\n<|im_start|>assistant\n",
  );
});

test("a model without a chat template is refused", () => {
  expect(() => renderPrompt("llama", undefined, "Hello")).toThrow("no tokenizer.chat_template");
});
