const MOST_REMEMBERED = 50_000;

/** Caches a function of a text. Files repeat the same few codes, periods and signs on every row. */
export function remember<T>(compute: (text: string) => T): (text: string) => T {
  const answers = new Map<string, T>();
  return (text) => {
    const known = answers.get(text);
    if (known !== undefined) return known;
    if (answers.size >= MOST_REMEMBERED) answers.clear();
    const answer = compute(text);
    answers.set(text, answer);
    return answer;
  };
}
