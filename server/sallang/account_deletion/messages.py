"""The text of the account deletion page."""

from sallang.core.locales import Locale, LocalizedText

LANGUAGE_NAMES: LocalizedText = {
    Locale.KO: "한국어",
    Locale.EN: "English",
    Locale.JA: "日本語",
    Locale.ZH: "简体中文",
}

PAGE_TEXTS: dict[str, LocalizedText] = {
    "title": {
        Locale.KO: "살랑 계정 삭제",
        Locale.EN: "Delete your Sallang account",
        Locale.JA: "Sallangアカウントの削除",
        Locale.ZH: "注销 Sallang 账号",
    },
    "removed": {
        Locale.KO: "프로필, 강아지, 사진, 다이어리, 이용권, 게시글과 채팅이 바로 삭제돼요.",
        Locale.EN: "Your profile, dogs, photos, diary, vouchers, posts and chat go at once.",
        Locale.JA: "プロフィール、愛犬、写真、手帳、利用券、投稿、チャットがすぐに削除されます。",
        Locale.ZH: "个人资料、狗狗、照片、日记、兑换券、帖子和咨询记录将立即删除。",
    },
    "kept": {
        Locale.KO: "남은 예약은 취소되고, 지난 예약은 개인정보 없이 보관돼요.",
        Locale.EN: "Open bookings are cancelled. Past ones are kept without your details.",
        Locale.JA: "今後の予約はキャンセルされ、過去の予約は個人情報なしで保管されます。",
        Locale.ZH: "未完成的预约将被取消，过往预约会去除个人信息后保留。",
    },
    "identifier": {
        Locale.KO: "로그인에 쓰는 휴대폰 번호 또는 이메일",
        Locale.EN: "The phone number or e-mail you sign in with",
        Locale.JA: "ログインに使う電話番号またはメールアドレス",
        Locale.ZH: "登录所用的手机号或邮箱",
    },
    "send": {
        Locale.KO: "인증번호 받기",
        Locale.EN: "Send code",
        Locale.JA: "認証コードを送る",
        Locale.ZH: "获取验证码",
    },
    "code": {
        Locale.KO: "받으신 인증번호 6자리",
        Locale.EN: "The 6-digit code we sent you",
        Locale.JA: "届いた6桁の認証コード",
        Locale.ZH: "收到的6位验证码",
    },
    "delete": {
        Locale.KO: "계정 영구 삭제",
        Locale.EN: "Delete my account for good",
        Locale.JA: "アカウントを完全に削除",
        Locale.ZH: "永久注销账号",
    },
    "restart": {
        Locale.KO: "인증번호 다시 받기",
        Locale.EN: "Get a new code",
        Locale.JA: "コードを再送する",
        Locale.ZH: "重新获取验证码",
    },
    "deleted": {
        Locale.KO: "계정이 삭제되었어요. 함께해 주셔서 고마워요.",
        Locale.EN: "Your account has been deleted. Thank you for being with us.",
        Locale.JA: "アカウントを削除しました。ご利用ありがとうございました。",
        Locale.ZH: "账号已注销，感谢你的陪伴。",
    },
    "no_account": {
        Locale.KO: "이 번호나 이메일로 가입한 계정이 없어요.",
        Locale.EN: "No account uses this phone number or e-mail.",
        Locale.JA: "この電話番号・メールアドレスのアカウントはありません。",
        Locale.ZH: "没有使用该手机号或邮箱的账号。",
    },
}

ERROR_TEXTS: dict[str, LocalizedText] = {
    "invalid_input": {
        Locale.KO: "입력한 내용을 확인해 주세요.",
        Locale.EN: "Please check what you typed.",
        Locale.JA: "入力内容をご確認ください。",
        Locale.ZH: "请检查输入的内容。",
    },
    "code_incorrect": {
        Locale.KO: "인증번호가 맞지 않아요.",
        Locale.EN: "That code isn't right.",
        Locale.JA: "認証コードが正しくありません。",
        Locale.ZH: "验证码不正确。",
    },
    "code_expired": {
        Locale.KO: "인증번호가 만료되었어요. 다시 받아 주세요.",
        Locale.EN: "That code has expired. Please get a new one.",
        Locale.JA: "認証コードの期限が切れました。再送してください。",
        Locale.ZH: "验证码已失效，请重新获取。",
    },
    "code_delivery_failed": {
        Locale.KO: "인증번호를 보내지 못했어요. 잠시 후 다시 시도해 주세요.",
        Locale.EN: "We couldn't send the code. Please try again shortly.",
        Locale.JA: "コードを送信できませんでした。しばらくしてからお試しください。",
        Locale.ZH: "验证码发送失败，请稍后再试。",
    },
    "phone_sign_in_unavailable": {
        Locale.KO: "지금은 이메일만 쓸 수 있어요.",
        Locale.EN: "Only e-mail is available.",
        Locale.JA: "現在はメールアドレスのみ使えます。",
        Locale.ZH: "目前仅支持邮箱。",
    },
    "rate_limited": {
        Locale.KO: "요청이 너무 많아요. 한 시간 뒤에 다시 시도해 주세요.",
        Locale.EN: "Too many tries. Please come back in an hour.",
        Locale.JA: "回数が多すぎます。1時間後にお試しください。",
        Locale.ZH: "尝试次数过多，请一小时后再试。",
    },
    "dog_checked_in": {
        Locale.KO: "강아지가 매장에 있어요. 데려가신 뒤에 삭제할 수 있어요.",
        Locale.EN: "Your dog is with us now. You can do this after pick-up.",
        Locale.JA: "愛犬をお預かり中です。お迎えの後に削除できます。",
        Locale.ZH: "狗狗正在店内，接回后即可注销。",
    },
    "last_admin": {
        Locale.KO: "먼저 다른 관리자를 지정해 주세요.",
        Locale.EN: "Please make someone else an admin first.",
        Locale.JA: "先に別の管理者を指定してください。",
        Locale.ZH: "请先指定另一位管理员。",
    },
}
