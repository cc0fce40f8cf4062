import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import { openCameraSettings } from '../../services/camera/platform';
import type { PhotoProblem } from './usePhotoReading';

export function PhotoProblemNotice({ problem }: { problem: PhotoProblem }) {
  const { t } = useTranslation('label');
  return (
    <Notice tone="conflict" message={t(`problem.${problem}`)}>
      {problem === 'cameraDenied' && <Button kind="outline" label={t('openSettings')} onPress={openCameraSettings} />}
    </Notice>
  );
}
