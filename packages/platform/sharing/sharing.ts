import { Share } from "react-native";
import type { Sharing } from "./types";

export const sharing: Sharing = {
  async shareText({ title, text }) {
    // Android takes a mail's subject from `title`, and iOS from `subject`.
    await Share.share({ title, message: text }, { subject: title });
  },
};
