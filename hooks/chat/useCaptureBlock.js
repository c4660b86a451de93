export { usePreventScreenCapture as useCaptureBlock } from 'expo-screen-capture';
