import { requestCameraPermissionsAsync } from 'expo-image-picker';

export interface CameraPermission {
  /** Shows the system prompt if the user has not answered it yet. */
  request(): Promise<'granted' | 'denied'>;
}

export const cameraPermission: CameraPermission = {
  async request() {
    return (await requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  },
};
