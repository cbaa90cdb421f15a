import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Framing, Photo } from '@/domain/framing';
import { services } from '@/services';
import type { PhotoSource } from '@/services/camera/camera';
import { framePhoto, openPhoto } from '@/stores/photo';

interface PhotoFlow {
  pick(source: PhotoSource): Promise<void>;
  accept(shot: Promise<string>): Promise<void>;
  crop(): void;
  translate(original: Photo, framing: Framing): Promise<void>;
  retake(): void;
  back(): void;
}

/** The ways between the camera, the crop screen and the results. */
export function usePhotoFlow(): PhotoFlow {
  const navigation = useNavigation();
  return useMemo(() => {
    const crop = (): void => navigation.navigate('Crop');
    const goOnAfter = async (step: Promise<boolean>, goOn: () => void): Promise<void> => {
      if ((await step) && navigation.isFocused()) goOn();
    };
    return {
      pick: (source) =>
        goOnAfter(
          openPhoto(services().camera.pick(source), source === 'library' ? 'notAPicture' : 'notTaken'),
          crop,
        ),
      accept: (shot) => goOnAfter(openPhoto(shot, 'notTaken'), crop),
      crop,
      translate: (original, framing) =>
        goOnAfter(framePhoto(original, framing), () => navigation.dispatch(StackActions.popTo('Photo'))),
      retake: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Camera' })),
      back: () => navigation.goBack(),
    };
  }, [navigation]);
}
