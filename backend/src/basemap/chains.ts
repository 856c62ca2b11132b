export type Edge = [number, number];

export function listNeighbours(edges: Edge[]): Map<number, number[]> {
  const neighbours = new Map<number, number[]>();
  for (const [from, to] of edges) {
    neighbours.set(from, [...(neighbours.get(from) ?? []), to]);
    neighbours.set(to, [...(neighbours.get(to) ?? []), from]);
  }
  return neighbours;
}

/** Joins edges end to end into runs of nodes, each from one junction or loose end to the next. */
export function joinChains(edges: Edge[]): number[][] {
  const unwalked = listNeighbours(edges);
  const stops = new Set(
    [...unwalked].flatMap(([node, others]) =>
      others.length === 2 ? [] : node,
    ),
  );

  function step(from: number): number | undefined {
    const to = unwalked.get(from)?.pop();
    if (to === undefined) return undefined;
    const back = unwalked.get(to)!;
    back.splice(back.indexOf(from), 1);
    return to;
  }

  const chains: number[][] = [];
  // Whatever is left once the stops are done is a closed loop.
  for (const start of [...stops, ...unwalked.keys()]) {
    while (unwalked.get(start)?.length) {
      const chain = [start];
      for (let node = step(start); node !== undefined; node = step(node)) {
        chain.push(node);
        if (stops.has(node)) break;
      }
      chains.push(chain);
    }
  }
  return chains;
}
