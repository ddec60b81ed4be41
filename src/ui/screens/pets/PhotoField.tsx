import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { PetAvatar } from '../../components';
import { useClient } from '../../hooks';
import { Banner, Button, IconButton, Row, Stack } from '../../primitives';

const PHOTO_SIZE = 120;

interface PhotoFieldProps {
  pet: ComponentProps<typeof PetAvatar>['pet'];
  onChange: (photoUri: string | null) => void;
}

export function PhotoField({ pet, onChange }: PhotoFieldProps): ReactElement {
  const { photoPicker, system } = useClient().dependencies;
  const [activeSource, setActiveSource] = useState<'camera' | 'library' | null>(null);
  const [failure, setFailure] = useState<'cameraDenied' | 'unreadable' | null>(null);
  const [pendingPhotoUri, setPendingPhotoUri] = useState<string | null>(null);

  // Android can restart the app during a capture. That photo may be of another pet, so it is offered, not applied.
  useEffect(() => {
    photoPicker.getPendingPhoto().then(
      (result) => setPendingPhotoUri(result.status === 'picked' ? result.photoUri : null),
      () => setFailure('unreadable'),
    );
  }, [photoPicker]);

  const applyPhoto = (photoUri: string): void => {
    setPendingPhotoUri(null);
    onChange(photoUri);
  };

  const pickPhoto = async (source: 'camera' | 'library'): Promise<void> => {
    if (activeSource) return;
    Keyboard.dismiss();
    setFailure(null);
    setActiveSource(source);
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') applyPhoto(result.photoUri);
      if (result.status === 'cameraDenied') setFailure('cameraDenied');
    } catch {
      setFailure('unreadable');
    } finally {
      setActiveSource(null);
    }
  };

  return (
    <Stack gap="lg">
      <Stack align="center">
        <PetAvatar pet={pet} size={PHOTO_SIZE} />
      </Stack>
      <Row gap="sm" justify="center" wrap>
        <Button
          label="Camera"
          icon={Camera}
          variant="secondary"
          loading={activeSource === 'camera'}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          label="Library"
          icon={ImageIcon}
          variant="secondary"
          loading={activeSource === 'library'}
          onPress={() => pickPhoto('library')}
        />
        {!!pet.photoUri && (
          <IconButton icon={Trash} aria-label="Remove photo" variant="secondary" onPress={() => onChange(null)} />
        )}
      </Row>
      {!!pendingPhotoUri && (
        <Banner
          icon={Camera}
          title="Your last photo was recovered"
          message="The phone closed Dosetail while the camera was open."
          actions={[{ label: 'Use this photo', onPress: () => applyPhoto(pendingPhotoUri) }]}
          onDismiss={() => setPendingPhotoUri(null)}
        >
          <PetAvatar pet={{ ...pet, photoUri: pendingPhotoUri }} size={PHOTO_SIZE / 2} shape="square" />
        </Banner>
      )}
      {failure === 'cameraDenied' && (
        <Banner
          tone="warning"
          icon={CameraOff}
          title="Camera access is off"
          message="Choose a photo from your library, or allow the camera in your phone's settings."
          actions={[
            { label: 'Choose a photo', onPress: () => pickPhoto('library') },
            { label: 'Open settings', onPress: () => system.openSettings() },
          ]}
        />
      )}
      {failure === 'unreadable' && (
        <Banner
          tone="warning"
          icon={ImageOff}
          title="That photo couldn't be used"
          message="Try another one, or go on without a photo."
        />
      )}
    </Stack>
  );
}
