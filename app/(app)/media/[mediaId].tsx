import { Stack, useLocalSearchParams } from 'expo-router';

import { MediaViewer } from '@/components/media/MediaViewer';

export default function MediaViewerRoute() {
  const { mediaId, dogId } = useLocalSearchParams<{ mediaId: string; dogId?: string }>();
  return (
    <>
      {/* A swipe across the screen pages through the gallery instead of going back. */}
      <Stack.Screen options={{ animation: 'fade', fullScreenGestureEnabled: false }} />
      <MediaViewer key={mediaId} mediaId={mediaId} dogId={dogId} />
    </>
  );
}
