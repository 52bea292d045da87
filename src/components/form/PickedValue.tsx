import { TouchTarget } from '../controls/TouchTarget';
import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';

type Props = { label: string; shown: string; isEmpty?: boolean; onPress?: () => void };

/** A value that is picked, not typed. Without `onPress` it is fixed. */
export function PickedValue({ label, shown, isEmpty, onPress }: Props) {
  return (
    <TouchTarget
      aria-label={`${label}, ${shown}`}
      aria-disabled={!onPress}
      onPress={onPress}
      className="flex-1 flex-row items-center gap-2"
    >
      <AppText tone={isEmpty ? 'muted' : 'ink'} className="flex-1">
        {shown}
      </AppText>
      {onPress && <AppIcon name="chevron-forward" />}
    </TouchTarget>
  );
}
