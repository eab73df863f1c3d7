"""The text of sign-in e-mails and SMS."""

from sallang.core.locales import Locale, LocalizedText

CODE_SUBJECT: LocalizedText = {
    Locale.KO: "살랑 인증번호",
    Locale.EN: "Your Sallang code",
    Locale.JA: "Sallang 認証コード",
    Locale.ZH: "Sallang 验证码",
}

CODE_TEXT: LocalizedText = {
    Locale.KO: "[살랑] 인증번호는 {code}입니다. {minutes}분 안에 입력해 주세요.",
    Locale.EN: "Your Sallang code is {code}. It works for {minutes} minutes. Don't share it.",
    Locale.JA: "Sallangの認証コードは {code} です。{minutes}分以内に入力してください。",
    Locale.ZH: "【Sallang】您的验证码是 {code}，{minutes}分钟内有效，请勿告诉他人。",
}
