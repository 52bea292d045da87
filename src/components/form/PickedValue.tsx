import { Glyph } from '../Glyph';
import { Tap } from '../Tap';
import { Txt } from '../Txt';

type Props = { label: string; shown: string; isEmpty?: boolean; onPress?: () => void };

/** A value that is picked, not typed. Without `onPress` it is fixed. */
export function PickedValue({ label, shown, isEmpty, onPress }: Props) {
  return (
    <Tap
      aria-label={`${label}, ${shown}`}
      aria-disabled={!onPress}
      onPress={onPress}
      className="flex-1 flex-row items-center gap-2"
    >
      <Txt tone={isEmpty ? 'muted' : 'ink'} className="flex-1">
        {shown}
      </Txt>
      {onPress && <Glyph name="chevron-forward" />}
    </Tap>
  );
}
