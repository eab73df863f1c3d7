import { useLocalSearchParams } from 'expo-router';

import { DogGallery } from '@/components/media/DogGallery';

export default function GalleryRoute() {
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  return <DogGallery dogId={dogId} />;
}
