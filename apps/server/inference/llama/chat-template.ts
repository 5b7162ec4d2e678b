import { LlamaText, resolveChatWrapper, type ResolveChatWrapperOptions } from "node-llama-cpp";

/** The text around a single user message, up to the first token of the answer. */
export interface ChatTemplate {
  prefix: LlamaText;
  suffix: LlamaText;
}

const MESSAGE_PLACEHOLDER = "MESSAGE_PLACEHOLDER";

/** Renders the model's template once, with no system message and with reasoning switched off. */
export function renderChatTemplate(
  model: Pick<ResolveChatWrapperOptions, "fileInfo" | "tokenizer">,
): ChatTemplate {
  const template = model.fileInfo?.metadata.tokenizer.chat_template;
  if (!template) throw new Error("The GGUF file has no tokenizer.chat_template");
  const isQwen =
    model.fileInfo?.metadata.general.architecture.startsWith("qwen") && template.includes("<|im_start|>");
  const chatWrapper = resolveChatWrapper({
    // Automatic selection tries every wrapper, which blocks running captions for a second.
    type: isQwen ? "qwen" : "jinjaTemplate",
    fallbackToOtherWrappersOnJinjaError: false,
    fileInfo: model.fileInfo,
    tokenizer: model.tokenizer,
    customWrapperSettings: {
      // "discourage" appends an empty thought even for a model that has none, which then may answer nothing.
      qwen: { thoughts: template.includes("<think>") ? "discourage" : "auto" },
      jinjaTemplate: { template, reasoning: false },
    },
  });
  const values = chatWrapper?.generateContextState({
    chatHistory: [
      { type: "user", text: MESSAGE_PLACEHOLDER },
      { type: "model", response: [] },
    ],
  }).contextText.values;
  if (!values?.includes(MESSAGE_PLACEHOLDER)) throw new Error("The model has no usable chat template");
  const messageIndex = values.indexOf(MESSAGE_PLACEHOLDER);
  return {
    prefix: LlamaText(values.slice(0, messageIndex)),
    suffix: LlamaText(values.slice(messageIndex + 1)),
  };
}
