import { defineCatalogue } from "@/packages/lib/i18n/catalogue";

export const devCatalogue = defineCatalogue({
  en: {
    playSample: "Play a sample conversation",
    title: "Developer tools",
    subject: "Test login",
    purchaseOutcome: "Next purchase",
    purchaseOutcomes: { succeed: "Succeed", cancel: "Cancel", fail: "Fail" },
    resetQuota: "Reset this month's quota",
    dictionary: "Captions are a dictionary lookup, not a translation.",
    missingModels: "Some models are missing.",
    documentation: "How to supply a model file",
  },
  zh: {
    playSample: "播放示例对话",
    title: "开发者工具",
    subject: "测试账号",
    purchaseOutcome: "下一次购买",
    purchaseOutcomes: { succeed: "成功", cancel: "取消", fail: "失败" },
    resetQuota: "重置本月时长",
    dictionary: "字幕只是查词典的结果，不是翻译。",
    missingModels: "缺少部分模型。",
    documentation: "如何提供模型文件",
  },
});
