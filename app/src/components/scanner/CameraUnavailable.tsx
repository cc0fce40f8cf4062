import { useTranslation } from 'react-i18next';
import { openCameraSettings } from '../../services/camera/platform';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { useCameraAccess } from './useCameraAccess';

export function CameraUnavailable({ access, request, retry }: ReturnType<typeof useCameraAccess>) {
  const { t } = useTranslation(['scan', 'common']);
  switch (access) {
    case 'unasked':
      return (
        <EmptyState icon="camera-outline" title={t('camera.askTitle')} body={t('camera.askBody')}>
          <Button label={t('camera.allow')} onPress={request} />
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState
          icon="videocam-off-outline"
          tone="caution"
          title={t('camera.deniedTitle')}
          body={t('camera.deniedBody')}
        >
          <Button label={t('camera.openSettings')} onPress={openCameraSettings} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon="videocam-off-outline"
          tone="caution"
          title={t('camera.failedTitle')}
          body={t('camera.failedBody')}
        >
          <Button label={t('common:retry')} onPress={retry} />
        </EmptyState>
      );
    default:
      return null;
  }
}
