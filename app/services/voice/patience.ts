/** The engine's answer, or `fallback` where it fails or keeps silent, as speech engines do. */
export function answerOr<Value>(fallback: Value, answer: Promise<Value>, waitMs: number): Promise<Value> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), waitMs);
    void answer.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });
}
