import { isUtf8 } from "node:buffer";
import express, { type Request, type RequestHandler } from "express";
import { requireUserId } from "../auth/principal";
import { ApiError } from "./api-error";

const MAX_BODY_BYTES = 128 * 1_024;
/** Holds the largest batch of lines when every character takes 4 bytes. */
const MAX_RECORD_BODY_BYTES = 8 * 1_024 * 1_024;

function hasContent({ headers }: Request): boolean {
  return headers["transfer-encoding"] !== undefined || Number(headers["content-length"]) > 0;
}

/** The decoder would replace invalid bytes, and so store other text than the client sent. */
function assertUtf8(_request: unknown, _response: unknown, bytes: Buffer): void {
  if (!isUtf8(bytes)) throw new ApiError("invalid_request", "The body is not valid UTF-8");
}

/** Refuses any other content type, and treats an empty body as `{}`. */
export function createJsonParser(limit = MAX_BODY_BYTES): RequestHandler {
  const parseJson = express.json({ limit, verify: assertUtf8 });
  return (request, response, next) => {
    if (hasContent(request) && !request.is("application/json")) {
      throw new ApiError("unsupported_media_type", "Content-Type must be application/json");
    }
    request.body ??= {};
    parseJson(request, response, next);
  };
}

/** Accepts a large body, but only from a signed-in user. */
export function createRecordJsonParser(): RequestHandler {
  const parseJson = createJsonParser(MAX_RECORD_BODY_BYTES);
  return (request, response, next) => {
    requireUserId(response);
    parseJson(request, response, next);
  };
}
