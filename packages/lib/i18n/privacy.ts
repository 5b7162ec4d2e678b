import { defineCatalogue } from "./catalogue";

export const privacyCatalogue = defineCatalogue({
  en: {
    title: "Privacy",
    sections: [
      {
        title: "Only text is stored",
        body: "During a conversation, sound is sent to our own server. It is held in memory, turned into text and discarded. No recording is kept.",
      },
      {
        title: "As a guest",
        body: "Your conversations are not saved. We keep a random device number, your time zone, and when and how long you used captions.",
      },
      {
        title: "When signed in",
        body: "Transcripts and summaries are stored in your account, encrypted on our server and on this phone. Our server reads them to write the summary. They are never used for advertising or model training.",
      },
      {
        title: "Deleting",
        body: "Deleting a record removes its transcript and summary. Deleting your account removes all your records. We then keep some random identifiers and a one-way code of your sign-in, with this month's usage and whether you used an invite code, so that free minutes cannot be claimed twice. Encrypted backups hold deleted data until they are replaced.",
      },
      {
        title: "Crash reports",
        body: "If the app crashes, it may send technical details to Sentry, a crash reporting service. They contain nothing that was said.",
      },
    ],
  },
  zh: {
    title: "隐私说明",
    sections: [
      {
        title: "只保存文字",
        body: "对话时，声音会发送到我们自己的服务器，在内存中转成文字后随即丢弃，不保留任何录音。",
      },
      {
        title: "未登录时",
        body: "对话内容不会保存。我们只记录一个随机的设备编号、您的时区，以及使用字幕的时间和时长。",
      },
      {
        title: "登录后",
        body: "对话全文和摘要保存在您的账号中，在服务器和这部手机上都加密存储。服务器会读取全文来生成摘要。这些内容绝不用于广告或模型训练。",
      },
      {
        title: "删除数据",
        body: "删除一条记录，它的全文和摘要会一并删除。注销账号会删除全部记录。为防止重复领取免费时长，注销后我们会保留一些随机编号、一个无法还原的登录标识，以及本月用量和是否兑换过邀请码。已删除的数据会留在加密备份中，直到备份被替换。",
      },
      {
        title: "崩溃报告",
        body: "应用崩溃时，可能会向崩溃报告服务 Sentry 发送技术信息，其中不含任何对话内容。",
      },
    ],
  },
});
