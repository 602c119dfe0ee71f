declare module "joyo-kanji" {
  const joyoKanji: { kanji: string[] };
  export default joyoKanji;
}
