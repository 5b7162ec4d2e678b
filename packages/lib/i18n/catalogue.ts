import type { Language } from "@/packages/contract";

export type Catalogue<Messages> = Record<Language, Messages>;

/** The English messages define the keys and parameters that the Chinese ones must have. */
export function defineCatalogue<Messages>(catalogue: {
  en: Messages;
  zh: NoInfer<Messages>;
}): Catalogue<Messages> {
  return catalogue;
}
