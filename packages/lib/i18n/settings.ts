import { defineCatalogue } from "./catalogue";

export const settingsCatalogue = defineCatalogue({
  en: {
    captions: "Captions",
    captionSize: "Caption size",
    captionSizes: { S: "S", M: "M", L: "L", XL: "XL" },
    splitDefault: "Start in split view",
    splitDefaultDescription: "The top half faces the other person.",
    voice: "English voice",
    voices: {
      v1: { accent: "American", gender: "Female" },
      v2: { accent: "American", gender: "Male" },
      v3: { accent: "British", gender: "Female" },
      v4: { accent: "British", gender: "Male" },
    },
    preview: "Preview",
    language: "Language",
    formatVersion: (version: string) => `听懂 Tingdong, version ${version}`,
  },
  zh: {
    captions: "字幕",
    captionSize: "字幕大小",
    captionSizes: { S: "小", M: "中", L: "大", XL: "特大" },
    splitDefault: "开始时自动分屏",
    splitDefaultDescription: "上半屏朝向对方",
    voice: "英文朗读声音",
    voices: {
      v1: { accent: "美式", gender: "女声" },
      v2: { accent: "美式", gender: "男声" },
      v3: { accent: "英式", gender: "女声" },
      v4: { accent: "英式", gender: "男声" },
    },
    preview: "试听",
    language: "界面语言",
    formatVersion: (version) => `听懂 Tingdong 版本 ${version}`,
  },
});
