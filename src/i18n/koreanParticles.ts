/** A Hangul syllable with a final consonant decomposes into jamo that end in this range. */
const FINAL_CONSONANT_JAMO = /[\u11A8-\u11C2]$/;
/** Latin and kana endings that Korean pronounces with a final consonant. */
const FOREIGN_FINAL_CONSONANT = /([lmn]|ng|ck|[んン])$/i;

/** Appends the topic particle that agrees with the last sound of `word`: 보리는, 콩은. */
export function appendTopicParticle(word: string): string {
  const hasFinalConsonant =
    FINAL_CONSONANT_JAMO.test(word.normalize('NFD')) || FOREIGN_FINAL_CONSONANT.test(word);
  return `${word}${hasFinalConsonant ? '은' : '는'}`;
}
