// A tap that records something and then changes screen would draw twice: the screen that it is leaving, and the next.
let holds = 0;
const waiting = new Set();

/** The store as the screens see it. Its state is always current, and only the word that it changed can wait. */
export const holdable = (store) => ({
  ...store,
  subscribe(listener) {
    const unsubscribe = store.subscribe(() => (holds > 0 ? waiting.add(listener) : listener()));
    return () => {
      unsubscribe();
      waiting.delete(listener);
    };
  },
});

/** Tells the screens of what a brief `task` changed only once it is over. */
export async function inOneDraw(task) {
  holds += 1;
  try {
    return await task();
  } finally {
    holds -= 1;
    waiting.forEach((listener) => listener());
    waiting.clear();
  }
}
