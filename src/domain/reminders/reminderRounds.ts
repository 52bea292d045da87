type Linked = { id: string; successorId: string };

/** Finds all the rounds of a reminder, oldest first, from any one of them. Each round is a record of its own. */
export function roundFinder<Round extends Linked>(all: Round[]) {
  const byId = new Map(all.map((round) => [round.id, round]));
  const bySuccessor = new Map(all.map((round) => [round.successorId, round]));
  return (id: string) => {
    const rounds: Round[] = [];
    for (let round = bySuccessor.get(id); round; round = bySuccessor.get(round.id)) rounds.push(round);
    rounds.reverse();
    for (let round = byId.get(id); round; round = byId.get(round.successorId)) rounds.push(round);
    return rounds;
  };
}
