import { create } from 'zustand';

/** Things that show only once at a time, each with the ids of those that want to, oldest first. */
interface Stage {
  parrots: string[];
  /** Scrollers that need the spot where the tab bar's parrot stands. */
  longContent: string[];
  toastHosts: string[];
}

export const useStage = create<Stage>(() => ({ parrots: [], longContent: [], toastHosts: [] }));

/** Returns the function that leaves again. */
export function enterStage(part: keyof Stage, id: string): () => void {
  useStage.setState((stage) => ({ [part]: [...stage[part], id] }));
  return () => useStage.setState((stage) => ({ [part]: stage[part].filter((other) => other !== id) }));
}
