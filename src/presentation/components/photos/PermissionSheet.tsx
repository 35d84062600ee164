import type { PhotoSource } from '../../../services/DeviceServices';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { SheetFooter } from '../SheetFooter';
import { StatusHero } from '../StatusHero';
import { useShowToast } from '../Toast';

interface Props {
  isOpen: boolean;
  onClose(): void;
  deniedSource: PhotoSource;
  subject: string;
  onChooseGallery(): void;
}

export function PermissionSheet({
  isOpen,
  onClose,
  deniedSource,
  subject,
  onChooseGallery,
}: Props) {
  const { photoPicker } = useServices();
  const showToast = useShowToast();
  const isCamera = deniedSource === 'camera';
  const title = isCamera ? 'Camera access is off' : 'Photo access is off';
  const message = isCamera
    ? `Sorella uses your camera to take photos of ${subject}. Turn it on in Settings, or use a photo you already have.`
    : `Sorella only sees the photos you choose of ${subject}. Turn on photo access in Settings.`;
  const icon = isCamera ? 'camera-off' : 'image-off';
  const { isLargeText } = useTheme();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden>
      <StatusHero
        icon={isLargeText ? undefined : icon}
        iconSize={68}
        title={title}
        message={message}
      />
      <SheetFooter>
        {isCamera && <Button label="Choose from gallery" onPress={onChooseGallery} />}
        <Button
          label="Open Settings"
          variant={isCamera ? 'secondary' : 'primary'}
          onPress={() => {
            onClose();
            photoPicker.openSettings().catch(() => showToast('We couldn’t open Settings.'));
          }}
        />
      </SheetFooter>
    </Sheet>
  );
}
