import { raw, Router, type Request } from "express";
import { MAX_UPLOAD_SECONDS, SAMPLE_RATE, sttQuerySchema } from "@/packages/contract";
import { getPrincipal } from "../auth/principal";
import { ApiError } from "../http/api-error";
import { decodePcm } from "./pcm";
import { createSpeechService, type SpeechDependencies } from "./service";

const PCM_CONTENT_TYPE = "application/octet-stream";
const MAX_UPLOAD_BYTES = MAX_UPLOAD_SECONDS * SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT;

function readSamples(request: Request): Float32Array {
  // HTTP clients omit or replace the content type of an empty body. `is` returns null when there is no body.
  if (request.is(PCM_CONTENT_TYPE) === false && request.get("Content-Length") !== "0") {
    throw new ApiError("unsupported_media_type", `Content-Type must be ${PCM_CONTENT_TYPE}`);
  }
  const bytes = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
  if (bytes.length % Int16Array.BYTES_PER_ELEMENT !== 0) {
    throw new ApiError(
      "invalid_audio",
      `16-bit PCM must have an even byte length; received ${bytes.length} bytes`,
    );
  }
  return decodePcm(bytes);
}

export function createSpeechRouter(dependencies: SpeechDependencies): Router {
  const speechService = createSpeechService(dependencies);
  const parseBody = raw({ type: PCM_CONTENT_TYPE, limit: MAX_UPLOAD_BYTES });
  return Router().post("/stt", parseBody, async (request, response) => {
    const samples = readSamples(request);
    const query = sttQuerySchema.parse(request.query);
    response.json(await speechService.transcribeAudio(getPrincipal(response), query, samples));
  });
}
