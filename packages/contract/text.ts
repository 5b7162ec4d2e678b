import { z } from "zod";
import { MAX_TEXT_LENGTH } from "./limits";

/** Text that survives a UTF-8 round trip unchanged. */
export const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .regex(/^[^\0\p{Surrogate}]*$/u, "must not contain NUL or a lone surrogate");

export const nonBlankTextSchema = textSchema.regex(/[^\s\p{Cf}]/u, "must not be blank");
