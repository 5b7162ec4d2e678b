export interface Sharing {
  /** Opens the share sheet with plain text. `title` is the subject of a mail. */
  shareText(content: { title: string; text: string }): Promise<void>;
}
