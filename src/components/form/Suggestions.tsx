import { ChipWrap } from '../controls/ChipWrap';
import { PillChip } from '../controls/PillChip';

/** One tap fills a text field. Goes in its `below`. */
export function Suggestions({ names, onPick }: { names: string[]; onPick: (name: string) => void }) {
  if (names.length === 0) return null;
  return (
    <ChipWrap className="pb-1.5">
      {names.map((name) => (
        <PillChip key={name} label={name} onPress={() => onPick(name)} />
      ))}
    </ChipWrap>
  );
}
