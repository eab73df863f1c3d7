"""The title and body of each notification type, in each language."""

from collections.abc import Mapping

from sallang.core.locales import Locale, LocalizedText
from sallang.notifications.types import NotificationType

BOOKING_BODY = "{service} · {date} {time}"

TEMPLATES: Mapping[NotificationType, Mapping[Locale, tuple[str, str]]] = {
    NotificationType.MEDIA_ADDED: {
        Locale.KO: ("{dog} 사진이 도착했어요", "선생님이 새 사진과 영상을 올렸어요."),
        Locale.EN: ("New photos of {dog}", "A teacher just added to the gallery."),
        Locale.JA: ("{dog}の写真が届きました", "先生が新しい写真や動画を追加しました。"),
        Locale.ZH: ("{dog}的新照片来啦", "老师刚刚上传了照片或视频。"),
    },
    NotificationType.CARE_LOG_ADDED: {
        Locale.KO: ("{dog} 알림장이 도착했어요", "하루를 어떻게 보냈는지 확인해 보세요."),
        Locale.EN: ("{dog}'s report card is here", "See how the day went."),
        Locale.JA: ("{dog}の連絡帳が届きました", "一日の様子を見てみましょう。"),
        Locale.ZH: ("{dog}的每日报告已送达", "来看看这一天过得怎么样吧。"),
    },
    NotificationType.DOSE_GIVEN: {
        Locale.KO: ("{dog} 약을 먹였어요", "{text} · {time} · {actor}"),
        Locale.EN: ("{dog} has had a dose", "{text}, given by {actor} at {time}"),
        Locale.JA: ("{dog}にお薬をあげました", "{text}・{time}・{actor}"),
        Locale.ZH: ("{dog}已服药", "{text} · {time} · {actor}"),
    },
    NotificationType.BOOKING_CONFIRMED: {
        Locale.KO: ("{dog} 예약이 확정됐어요", BOOKING_BODY),
        Locale.EN: ("{dog}'s booking is confirmed", BOOKING_BODY),
        Locale.JA: ("{dog}の予約が確定しました", BOOKING_BODY),
        Locale.ZH: ("{dog}的预约已确认", BOOKING_BODY),
    },
    NotificationType.BOOKING_REJECTED: {
        Locale.KO: ("{dog} 예약을 받지 못했어요", BOOKING_BODY),
        Locale.EN: ("We couldn't accept {dog}'s booking", BOOKING_BODY),
        Locale.JA: ("{dog}の予約をお受けできませんでした", BOOKING_BODY),
        Locale.ZH: ("{dog}的预约未能受理", BOOKING_BODY),
    },
    NotificationType.BOOKING_CANCELLED: {
        Locale.KO: ("{dog} 예약이 취소됐어요", BOOKING_BODY),
        Locale.EN: ("{dog}'s booking was cancelled", BOOKING_BODY),
        Locale.JA: ("{dog}の予約がキャンセルされました", BOOKING_BODY),
        Locale.ZH: ("{dog}的预约已取消", BOOKING_BODY),
    },
    NotificationType.BOOKING_CHECKED_IN: {
        Locale.KO: ("{dog} 체크인했어요", "{service}에서 잘 돌볼게요."),
        Locale.EN: ("{dog} has checked in", "{service} · We'll take good care."),
        Locale.JA: ("{dog}がチェックインしました", "{service}で大切にお預かりします。"),
        Locale.ZH: ("{dog}已到店", "{service} · 我们会悉心照顾。"),
    },
    NotificationType.BOOKING_COMPLETED: {
        Locale.KO: ("{dog} 체크아웃했어요", "{service} 이용해 주셔서 고마워요."),
        Locale.EN: ("{dog} has checked out", "{service} · Thank you for coming."),
        Locale.JA: ("{dog}がチェックアウトしました", "{service}のご利用ありがとうございました。"),
        Locale.ZH: ("{dog}已离店", "{service} · 感谢光临。"),
    },
    NotificationType.BOOKING_CHANGED: {
        Locale.KO: ("{dog} 예약이 변경됐어요", BOOKING_BODY),
        Locale.EN: ("{dog}'s booking has changed", BOOKING_BODY),
        Locale.JA: ("{dog}の予約が変更されました", BOOKING_BODY),
        Locale.ZH: ("{dog}的预约已变更", BOOKING_BODY),
    },
    NotificationType.BOOKING_TOMORROW: {
        Locale.KO: ("내일 {dog} 예약이 있어요", BOOKING_BODY),
        Locale.EN: ("See {dog} tomorrow", BOOKING_BODY),
        Locale.JA: ("明日は{dog}のご予約日です", BOOKING_BODY),
        Locale.ZH: ("{dog}明天有预约", BOOKING_BODY),
    },
    NotificationType.CHAT_REPLY: {
        Locale.KO: ("{actor} 선생님", "{text}"),
        Locale.EN: ("{actor} at Sallang", "{text}"),
        Locale.JA: ("{actor}先生", "{text}"),
        Locale.ZH: ("{actor}老师", "{text}"),
    },
    NotificationType.COMMENT_ADDED: {
        Locale.KO: ("새 댓글이 달렸어요", "{actor} 님이 내 글에 댓글을 남겼어요."),
        Locale.EN: ("New comment", "{actor} commented on your post."),
        Locale.JA: ("新しいコメント", "{actor}さんがあなたの投稿にコメントしました。"),
        Locale.ZH: ("新评论", "{actor}评论了你的帖子。"),
    },
    NotificationType.VOUCHER_EXPIRING: {
        Locale.KO: ("이용권이 곧 만료돼요", "{date}까지 사용할 수 있어요."),
        Locale.EN: ("Your voucher expires soon", "Use it by {date}."),
        Locale.JA: ("利用券の期限が近づいています", "{date}までご利用いただけます。"),
        Locale.ZH: ("兑换券即将到期", "请在{date}前（含当天）使用。"),
    },
    NotificationType.VACCINATION_DUE: {
        Locale.KO: ("{dog} 접종일이 다가와요", "{text} · {date}"),
        Locale.EN: ("{dog} has a vaccination due", "{text} · {date}"),
        Locale.JA: ("{dog}の接種日が近づいています", "{text}・{date}"),
        Locale.ZH: ("{dog}快到接种日了", "{text} · {date}"),
    },
    NotificationType.ANNOUNCEMENT: {
        Locale.KO: ("살랑 공지", "{text}"),
        Locale.EN: ("News from Sallang", "{text}"),
        Locale.JA: ("Sallangからのお知らせ", "{text}"),
        Locale.ZH: ("Sallang 公告", "{text}"),
    },
    NotificationType.FAMILY_JOINED: {
        Locale.KO: ("{dog} 가족이 늘었어요", "{actor} 님이 가족으로 참여했어요."),
        Locale.EN: ("{dog}'s family has grown", "{actor} joined with an invite."),
        Locale.JA: ("{dog}の家族が増えました", "{actor}さんが家族に加わりました。"),
        Locale.ZH: ("{dog}多了一位家人", "{actor}已通过邀请加入。"),
    },
    NotificationType.STAFF_BOOKING_REQUESTED: {
        Locale.KO: ("새 예약 요청 · {dog}", BOOKING_BODY),
        Locale.EN: ("New request for {dog}", BOOKING_BODY),
        Locale.JA: ("新しい予約リクエスト・{dog}", BOOKING_BODY),
        Locale.ZH: ("新的预约申请 · {dog}", BOOKING_BODY),
    },
    NotificationType.STAFF_BOOKING_CANCELLED: {
        Locale.KO: ("예약 취소 · {dog}", BOOKING_BODY),
        Locale.EN: ("Cancellation for {dog}", BOOKING_BODY),
        Locale.JA: ("予約キャンセル・{dog}", BOOKING_BODY),
        Locale.ZH: ("预约取消 · {dog}", BOOKING_BODY),
    },
    NotificationType.STAFF_BOOKING_WITHDRAWN: {
        Locale.KO: ("예약 취소 · 강아지 프로필 삭제", BOOKING_BODY),
        Locale.EN: ("Cancellation: the dog's profile was deleted", BOOKING_BODY),
        Locale.JA: ("予約キャンセル・愛犬のプロフィール削除", BOOKING_BODY),
        Locale.ZH: ("预约取消 · 狗狗资料已删除", BOOKING_BODY),
    },
    NotificationType.STAFF_CHAT_MESSAGE: {
        Locale.KO: ("{actor} 님의 문의", "{text}"),
        Locale.EN: ("Message from {actor}", "{text}"),
        Locale.JA: ("{actor}さんからのメッセージ", "{text}"),
        Locale.ZH: ("{actor}发来消息", "{text}"),
    },
}

SERVICE_NAMES: Mapping[str, LocalizedText] = {
    "playroom": {
        Locale.KO: "놀이방",
        Locale.EN: "Playroom",
        Locale.JA: "プレイルーム",
        Locale.ZH: "游乐室",
    },
    "daycare": {Locale.KO: "유치원", Locale.EN: "Daycare", Locale.JA: "保育園", Locale.ZH: "日托"},
    "hotel": {Locale.KO: "호텔", Locale.EN: "Hotel", Locale.JA: "ホテル", Locale.ZH: "寄养"},
    "grooming": {
        Locale.KO: "미용",
        Locale.EN: "Grooming",
        Locale.JA: "トリミング",
        Locale.ZH: "美容",
    },
}
