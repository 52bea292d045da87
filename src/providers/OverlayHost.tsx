import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { takeTap } from '@/components/controls/tapGuard';
import { AppText } from '@/components/display/AppText';
import { OverlayLayer } from '@/components/overlay/OverlayLayer';
import { type Overlay, useTopOverlay } from '@/components/overlay/overlayStack';
import { SlidingPanel } from '@/components/overlay/SlidingPanel';
import { useFormat } from '@/store/selectors';

function SheetFrame({ title, body, dismiss }: Overlay) {
  const { t } = useFormat();
  const { bottom } = useSafeAreaInsets();
  const handle = (
    <View className="min-h-14 flex-row items-center rounded-t-2xl bg-surface pl-4 pr-1 pt-1">
      <AppText role="heading" size="heading" weight="heavy" className="flex-1 py-2">
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
    </View>
  );
  return (
    <View className="w-full max-w-phone shrink">
      <SlidingPanel handle={handle} onDismiss={dismiss}>
        <View className="shrink bg-surface" style={{ paddingBottom: bottom + 12 }}>
          {body}
        </View>
      </SlidingPanel>
    </View>
  );
}

function DialogFrame({ title, body }: Overlay) {
  return (
    <View className="w-80 max-w-[90%] shrink overflow-hidden rounded-2xl bg-surface">
      <AppText role="heading" size="heading" weight="heavy" className="px-5 pb-2 pt-6 text-center">
        {title}
      </AppText>
      {body}
    </View>
  );
}

/** Draws the app's one sheet or dialog over its children. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const overlay = useTopOverlay();
  const { top } = useSafeAreaInsets();
  return (
    <>
      {/* Fabric would flatten this view, and move the whole stack to a new parent each time it is hidden. */}
      <View collapsable={false} aria-hidden={!!overlay} className="flex-1">
        {children}
      </View>
      {overlay && (
        <OverlayLayer key={overlay.title} title={overlay.title} onDismiss={overlay.dismiss}>
          <View
            collapsable={false}
            className={clsx(
              'flex-1 items-center bg-black/50',
              overlay.kind === 'sheet' ? 'justify-end' : 'justify-center pb-10',
            )}
            style={{ paddingTop: top + 40 }}
          >
            {overlay.kind === 'sheet' ? <SheetFrame {...overlay} /> : <DialogFrame {...overlay} />}
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={(event) => takeTap(event) && overlay.dismiss()}
              className="absolute inset-0 -z-10"
            />
          </View>
        </OverlayLayer>
      )}
    </>
  );
}
