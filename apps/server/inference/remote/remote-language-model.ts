import { z } from "zod";
import type { JobOptions } from "../engines";
import { createTruncationError, escapeSpecialTokens, type LanguageModel } from "../language-model";
import type { RemoteEndpoint } from "./remote-endpoint";

const choiceSchema = z.object({
  finish_reason: z.enum(["stop", "length"]),
  message: z.object({ content: z.string() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/** Spells out what node-llama-cpp's grammar implies: an object has all of its properties and no others. */
function toStrictSchema(jsonSchema: object): Record<string, unknown> {
  return JSON.parse(JSON.stringify(jsonSchema), (_key, value) =>
    value?.type === "object"
      ? { required: Object.keys(value.properties ?? {}), additionalProperties: false, ...value }
      : value,
  );
}

export function createRemoteLanguageModel(endpoint: RemoteEndpoint): LanguageModel<JobOptions> {
  return {
    async generateText({ prompt, maxTokens, jsonSchema, noTraining }, job) {
      const body = {
        model: endpoint.settings.model,
        messages: [{ role: "user" as const, content: escapeSpecialTokens(prompt) }],
        max_tokens: maxTokens,
        temperature: 0,
        store: !noTraining,
        response_format: jsonSchema && {
          type: "json_schema" as const,
          json_schema: { name: "output", strict: true, schema: toStrictSchema(jsonSchema) },
        },
        // An extension of vLLM and llama-server.
        chat_template_kwargs: { enable_thinking: false },
      };
      const { choices } = await endpoint.sendRequest(job, completionSchema, (client, options) =>
        client.chat.completions.create(body, options),
      );
      if (choices[0].finish_reason === "length") throw createTruncationError(maxTokens);
      return choices[0].message.content;
    },
  };
}
