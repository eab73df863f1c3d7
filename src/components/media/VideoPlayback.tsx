import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, showToast } from '@/design';

/** Plays `url` over its parent, with the platform's controls. */
export function VideoPlayback({ url, onEnd }: { url: string; onEnd: () => void }) {
  const { t } = useTranslation('media');
  // A refetch can renew the signature, which must not restart the video.
  const [source] = useState(url);
  const player = useVideoPlayer(source);

  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    showToast(t('viewer.playbackFailed'), 'error');
    onEnd();
  });

  return <VideoView player={player} nativeControls playsInline style={useStyles().video} />;
}

const useStyles = createThemedStyles((colors) => ({
  video: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.mediaBackground,
  },
}));
