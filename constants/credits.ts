/** The attributions that the licences of the bundled data and fonts require. */
export const CREDIT_SECTIONS = [
  {
    title: "Data",
    credits: [
      {
        name: "KanjiVG",
        description: "Strokes and their order. © Ulrich Apel, CC BY-SA 3.0.",
        url: "https://kanjivg.tagaini.net",
      },
      {
        name: "KANJIDIC2, JMdict/EDICT and ENAMDICT",
        description:
          "Meanings, readings, words and surnames. Property of the Electronic Dictionary Research and Development Group, used under the Group’s licence, CC BY-SA 4.0.",
        url: "https://www.edrdg.org/edrdg/licence.html",
      },
      {
        name: "Kanjium",
        description:
          "Look-alikes, opposites, variants and frequencies. By Uros Ozvatic, CC BY-SA 4.0.",
        url: "https://github.com/mifunetoshiro/kanjium",
      },
      {
        name: "IPAdic",
        description:
          "How common words and surnames are. © 2000–2003 Nara Institute of Science and Technology, with entries from ICOT Free Software. Provided without warranty.",
        url: "https://taku910.github.io/mecab/",
      },
      {
        name: "Unihan",
        description: "Variants of kanji. © Unicode, Inc., Unicode licence.",
        url: "https://www.unicode.org/license.txt",
      },
      {
        name: "WordNet",
        description: "Irregular English forms for search. © Princeton University, WordNet licence.",
        url: "https://wordnet.princeton.edu/license-and-commercial-use",
      },
      {
        name: "JLPT levels and words",
        description:
          "From lists by Jonathan Waller and Peter van der Woude. No official list exists.",
        url: "https://www.tanos.co.uk/jlpt/",
      },
      {
        name: "city-timezones",
        description: "The cities of each time zone. By Kevin Roberts, MIT licence.",
        url: "https://www.npmjs.com/package/city-timezones",
      },
      {
        name: "Sumizora’s dataset",
        description:
          "Adapted from the sources above, with model-written stories, keywords, glosses and part names. CC BY-SA 4.0.",
        url: "https://creativecommons.org/licenses/by-sa/4.0/",
      },
    ],
  },
  {
    title: "Fonts and icons",
    credits: [
      {
        name: "Klee One",
        description: "© The Klee Project Authors, SIL Open Font License 1.1.",
        url: "https://github.com/fontworks-fonts/Klee",
      },
      {
        name: "Noto Sans JP",
        description: "© Adobe, SIL Open Font License 1.1.",
        url: "https://github.com/notofonts/noto-cjk",
      },
      {
        name: "Inter",
        description: "© The Inter Project Authors, SIL Open Font License 1.1.",
        url: "https://github.com/rsms/inter",
      },
      { name: "Ionicons", description: "© Ionic, MIT licence.", url: "https://ionic.io/ionicons" },
    ],
  },
];
