import { existsSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'kr.sallang.app';
const ANDROID_SERVICE_FILE = './google-services.json';
const IOS_SERVICE_FILE = './GoogleService-Info.plist';

const PERMISSION_TEXTS = {
  ko: {
    NSCameraUsageDescription: '강아지의 사진과 영상을 찍을 때 카메라를 사용해요.',
    NSMicrophoneUsageDescription: '영상에 소리를 담을 때 마이크를 사용해요.',
    NSPhotoLibraryUsageDescription: '올릴 사진과 영상을 고를 때 사진 보관함을 사용해요.',
    NSPhotoLibraryAddUsageDescription: '강아지의 사진과 영상을 보관함에 저장해요.',
  },
  en: {
    NSCameraUsageDescription: 'Sallang uses the camera to take photos and videos of dogs.',
    NSMicrophoneUsageDescription: 'Sallang uses the microphone to record sound in videos.',
    NSPhotoLibraryUsageDescription: 'Sallang lets you choose photos and videos to upload.',
    NSPhotoLibraryAddUsageDescription:
      "Sallang saves your dog's photos and videos to your library.",
  },
  ja: {
    NSCameraUsageDescription: 'ワンちゃんの写真や動画を撮影するためにカメラを使用します。',
    NSMicrophoneUsageDescription: '動画の音声を録音するためにマイクを使用します。',
    NSPhotoLibraryUsageDescription: 'アップロードする写真や動画を選ぶために使用します。',
    NSPhotoLibraryAddUsageDescription: 'ワンちゃんの写真や動画をライブラリに保存します。',
  },
  'zh-Hans': {
    NSCameraUsageDescription: '使用相机为狗狗拍摄照片和视频。',
    NSMicrophoneUsageDescription: '使用麦克风录制视频中的声音。',
    NSPhotoLibraryUsageDescription: '用于选择要上传的照片和视频。',
    NSPhotoLibraryAddUsageDescription: '将狗狗的照片和视频保存到相册。',
  },
};

const androidServiceFile = existsSync(ANDROID_SERVICE_FILE) ? ANDROID_SERVICE_FILE : undefined;
const iosServiceFile = existsSync(IOS_SERVICE_FILE) ? IOS_SERVICE_FILE : undefined;

// The plugins fail for a platform without its service file. One file must still enable them:
// on Android, Crashlytics crashes at launch if Firebase is configured without its Gradle plugin.
const hasFirebase = Boolean(androidServiceFile ?? iosServiceFile);
const firebasePlugins = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const config: ExpoConfig = {
  name: 'Sallang',
  slug: 'sallang',
  scheme: 'sallang',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([locale, texts]) => [locale, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosServiceFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: PERMISSION_TEXTS.en,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidServiceFile,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0B5369' },
    // The cache and the queues hold personal data.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these. The system picker and camera app work without them.
    blockedPermissions: [
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-image-picker',
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0B5369' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#F6FAFA',
        dark: { backgroundColor: '#0B1A20' },
      },
    ],
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
