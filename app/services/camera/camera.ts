import { Camera as ExpoCamera } from 'expo-camera';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { previewObstacle, type PreviewObstacle } from './preview';

export type CameraAccess = 'granted' | 'denied' | PreviewObstacle;
export type PhotoSource = 'library' | 'systemCamera';

export interface Camera {
  /** With `mayAsk`, shows the system's question if it has not been answered yet. */
  access(mayAsk: boolean): Promise<CameraAccess>;
  /** The chosen photo's address, or null when the user backs out. The library needs no permission. */
  pick(source: PhotoSource): Promise<string | null>;
}

const PICKERS = { library: launchImageLibraryAsync, systemCamera: launchCameraAsync };

export const deviceCamera: Camera = {
  async access(mayAsk) {
    const obstacle = await previewObstacle();
    if (obstacle === 'insecure') return obstacle;
    const permission = await ExpoCamera.getCameraPermissionsAsync();
    if (obstacle && permission.status !== 'denied') return obstacle;
    // `canAskAgain` is not trusted: on Android it turns false when the question was only dismissed.
    const asking = mayAsk && !permission.granted;
    const { granted } = asking ? await ExpoCamera.requestCameraPermissionsAsync() : permission;
    return granted ? 'granted' : 'denied';
  },

  async pick(source) {
    const { assets } = await PICKERS[source]({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0]?.uri ?? null;
  },
};
