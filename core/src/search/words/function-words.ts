/** Particles, the copula and other grammar. They join words, and are not listed as words. */
export const FUNCTION_WORDS: ReadonlySet<string> = new Set(
  `は が を に へ で と も の や か ね よ な わ ぞ さ し ん って から まで より だけ しか ほど など でも
   ので のに けど けれど けれども ばかり くらい ぐらい ずつ とか こそ さえ なら ながら について として
   だ だった だったら です でした だろう でしょう である であった じゃ じゃない じゃなかった ではない
   ではなかった じゃありません ではありません じゃありませんでした ではありませんでした らしい
   そう よう べき はず つもり こと もの ため ない なかった ございます ございました ください
   つつ まい さん ちゃん くん さま たち ら お ご`.split(/\s+/),
);
