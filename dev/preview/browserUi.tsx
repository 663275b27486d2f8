import MonitorSpeaker from 'lucide-react-native/icons/monitor-speaker';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../apps/mobile/src/components/ui/IconButton';
import type {
  BlurredImageProps,
  CoverImageProps,
  GradientProps,
  NativeUi,
} from '../../apps/mobile/src/hooks/useNativeUi';
import { showToast } from '../../apps/mobile/src/stores/toasts';
import { getBrowserUrl } from './deviceClient';

function CoverImage({ uri, size, onError }: CoverImageProps): ReactNode {
  return (
    <img
      alt=""
      draggable={false}
      src={getBrowserUrl(uri)}
      width={size}
      height={size}
      style={{ objectFit: 'cover' }}
      onError={onError}
    />
  );
}

function BlurredImage({ uri, blurRadius }: BlurredImageProps): ReactNode {
  // A CSS blur fades out at the edges, which a phone's blur does not, so the image is enlarged.
  const style = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    scale: 1.4,
    filter: `blur(${blurRadius}px)`,
  } as const;
  return <img alt="" src={getBrowserUrl(uri)} style={style} />;
}

function LinearGradient({
  colors,
  locations,
  start = { x: 0, y: 0 },
  end = { x: 0, y: 1 },
  style,
  children,
}: GradientProps): ReactNode {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map(
    (color, index) => `${color} ${(locations?.[index] ?? index / (colors.length - 1)) * 100}%`,
  );
  const background = `linear-gradient(${angle}rad, ${stops.join(', ')})`;
  return (
    <View style={style}>
      <div
        style={{ position: 'absolute', inset: 0, zIndex: -1, borderRadius: 'inherit', background }}
      />
      {children}
    </View>
  );
}

/** Looks like Android's button. A browser has no output switcher. */
function OutputButton(): ReactNode {
  return (
    <IconButton
      icon={MonitorSpeaker}
      label="Audio output"
      onPress={() => showToast('On a phone, this lists your speakers and headphones.')}
    />
  );
}

const backListeners = new Set<() => void>();

/** On Android, React Navigation handles a Back press that has no listener. */
function leaveScreen(): void {
  const backButtons = document.querySelectorAll<HTMLElement>('#phone [aria-label="Back"]');
  [...backButtons].at(-1)?.click();
}

// The Escape key acts as Android's Back button.
window.addEventListener('keyup', (event) => {
  const handleBack = [...backListeners].at(-1) ?? leaveScreen;
  if (event.key === 'Escape') handleBack();
});

export const BROWSER_UI: NativeUi = {
  CoverImage,
  BlurredImage,
  LinearGradient,
  OutputButton,
  triggerHaptic: () => undefined,
  setKeepAwake: () => undefined,
  // A desktop browser has no share sheet, so the text is downloaded.
  shareText(title, text) {
    const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
    Object.assign(document.createElement('a'), { href, download: `${title}.txt` }).click();
    return Promise.resolve();
  },
  setNativeTheme: () => undefined,
  subscribeToBackButton(listener) {
    backListeners.add(listener);
    return () => backListeners.delete(listener);
  },
};
