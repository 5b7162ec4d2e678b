import type { Lexicon } from "./lexicon";

/** Parses `phrase/phrase=translation` items, separated by commas or line breaks. */
function parsePairs(table: string): [string, string][] {
  return table
    .trim()
    .split(/\s*[,\n]\s*/)
    .flatMap((item) => {
      const [phrases = "", translation = ""] = item.split("=");
      return phrases.split("/").map((phrase): [string, string] => [phrase, translation]);
    });
}

/** Model-labelled senses of function words and everyday words, which a dictionary's order gets wrong. */
export const COMMON_WORDS: Lexicon = {
  en: parsePairs(`
    a/an/the/to/of/do/does/did/been/being/um/uh=, am/is/are/was/were/be=是, have/has/had/there is/there are/is there/are there=有
    i/me=我, you=你, he/him=他, she=她, her=她, it=它, we/us=我们, they/them=他们
    my/mine=我的, your/yours=你的, his=他的, its=它的, our=我们的, their=他们的
    this=这个, that=那, these=这些, those=那些, here=这里, there=那里
    not/no/do not/does not=不, did not/have not/has not/had not/there is no/there are no/have no/has no=没有
    am not/is not/are not/was not/were not=不是, can not/could not=不能, will not/would not=不会
    must not=不可以, should not=不应该, need not/not have to=不必, never=从不, without=没有, nothing=没什么
    none=都没有, nobody/no one=没有人, neither/nor=也不, unless=除非, no longer=不再, unable=不能
    can/could/may=可以, might=可能, will/would/shall/going to=会, must/have to/has to=必须, should=应该
    would like=想要, let us=我们, need=需要, want=想要, like=喜欢, get=得到, make=做, take=拿, put=放, keep=保持
    and=和, or=或者, but=但是, so=所以, if=如果, because=因为, then=然后, than=比, as=作为, while=当
    in/on/at=在, for=为, with=和, from=从, by=通过, about=关于, before=之前, after=之后, until=直到, within=以内
    over/more than=超过, under/less than=少于, at least=至少, up to=最多, per/each/every=每, up=上, down=下, out=出, off=掉
    what=什么, when=什么时候, where=哪里, who=谁, why=为什么, which=哪个, how=怎么, how long=多久, how much/how many=多少
    yes/yeah=是的, ok/okay/alright/all right/sure=好的, hello/hi=你好, bye/goodbye=再见, oh=哦, well=嗯
    please=请, thanks/thank you=谢谢, sorry=对不起, you are welcome=不客气, how are you=你好吗
    any=任何, some=一些, anything=任何事, something=某事, else/other=其他, all=所有, more=更多, much/many=多
    very=很, too/also=也, just/only=只, again=再, still=还, now=现在, next=下, last=上, first=第一, right=对
    once=一次, twice=两次, times=次, a day=每天, a week=一周, a month=每月, day=天, week=周, month=个月, year=年
    a.m=上午, p.m/pm=下午, o'clock=点, minute=分钟, morning=早上, evening/night=晚上, mg=毫克, ml=毫升, dollar=美元, pound=磅
    close=关门, pet=宠物, apartment/flat=公寓, cost=花费, half=半, past=过
    result=结果, form=表格, meeting=会议, practice=练习, return=返回, amount=金额, bank=银行, teacher=老师
    good/great/nice/fine=好, see=看, know=知道, think=想, feel=感觉, tell=告诉, give=给, bring=带, call=打电话, help=帮助
    go=去, come=来, come back=回来, stop=停止, pay=支付, send=发送, work=工作, drive=开车, drink=喝, eat=吃, sign=签名
    appointment=预约, tablet/pill=药片, medicine/medication=药, food=食物, meal=餐, alcohol=酒, hurt=疼, pain=疼痛
    after meal=饭后, before meal=饭前, in the morning=早上, in the afternoon=下午, in the evening=晚上
    fever=发烧, test=检查, blood test=验血, rent=房租, deposit=押金, due=到期, lease=租约, heating=暖气, fix=修理
    name=名字, number=号码, account=账户, card=卡, bill=账单, balance=余额, date of birth=出生日期, homework=作业
  `),
  zh: parsePairs(`
    的/地/了/着/吗/呢/吧/啊/呀/嘛/哦/个/把/就/一下=, 我=I, 你/您=you, 他=he, 她=she, 它=it, 我的=my, 你的=your
    不/没/未=not, 没有=don't have, 别/不要=don't, 不是=is not, 不能/不可以/不了=cannot, 不会=won't, 不用=no need to
    不行=not OK, 不好=not good, 不太=not very, 还没/还没有=not yet, 从来没有/从不=never, 无=no
    是=is, 有=have, 在=at, 会=will, 能/可以=can, 要=need, 想=want to, 得=must, 还=still, 都=all, 也=also, 很=very
    对=to, 给=for, 跟=with, 和=and, 到=to, 从=from, 被=by, 让=let, 先=first, 再=again, 才=only, 太=too, 多=more
    这/这个=this, 那/那个=that, 几=how many, 多少=how much, 多少钱=how much, 怎么=how, 什么时候=when, 请=please
    好=good, 好的/行=OK, 看=see, 说=say, 吃=eat, 来=come, 去=go, 带=bring, 付/交=pay, 修=repair, 坏=broken, 长=long
    点=o'clock, 天=day, 一天=one day, 次=times, 一次=once, 两次=twice, 月=month, 号=number, 片=tablet, 块=
    半=half, 度=degrees, 打=hit, 幺=one, 涨=raise, 等=wait, 不同意=disagree, 结果=result, 检查=test
    下个=next, 上个=last, 下周=next week, 一张=a, 请问=excuse me
    药=medicine, 疼/痛=hurts, 发烧=fever, 房租=rent, 暖气=heating, 预约=appointment, 饭前=before meals, 饭后=after meals
  `),
};

/** Irregular English forms and their dictionary forms. */
export const IRREGULAR_FORMS = new Map(
  parsePairs(`
    went/gone=go, came=come, took/taken=take, got/gotten=get, gave/given=give, made=make, said=say, told=tell
    saw/seen=see, knew/known=know, thought=think, felt=feel, ate/eaten=eat, drank=drink, slept=sleep, paid=pay
    sent=send, lost=lose, found=find, brought=bring, bought=buy, kept=keep, broke/broken=break, fell/fallen=fall
    wrote/written=write, spoke/spoken=speak, heard=hear, met=meet, ran=run, began/begun=begin, drove=drive
    forgot/forgotten=forget, understood=understand, taught=teach, children=child, feet=foot, teeth=tooth
    grew/grown=grow, became=become, men=man, women=woman
  `),
);
