import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTask } from '@/components/hooks/useTask';
import { Button, IconButton, Notice, Problem, Row, Sheet } from '@/components/ui';
import styles from './styles';

const READY_TRIES = 20;

// In a browser the camera says it is ready before its first frame.
async function capture(camera) {
  for (let tries = 1; ; tries += 1) {
    const outcome = await camera.takePictureAsync({ imageType: 'jpg' }).catch((error) => ({ error }));
    if (!outcome.error) return outcome.uri;
    if (outcome.error.code !== 'ERR_CAMERA_NOT_READY' || tries === READY_TRIES)
      throw new Error('The camera gave no picture. Try again.');
    await new Promise((resolve) => setTimeout(resolve, 150));
  }
}

/** Takes one picture and hands its URI to `onPicture`, which may refuse it by throwing. */
export default function Viewfinder({ title, subtitle, onPicture, onClose }) {
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const [start, setStart] = useState({ tries: 0, failed: false });
  const task = useTask();
  const shoot = async () => (await task.run(async () => onPicture(await capture(camera.current)))) && onClose();
  const footer = (
    <>
      {start.failed && (
        <Notice tone="danger" text="The camera did not start. Close any other app that is using it.">
          <Button
            small
            harmless
            kind="plain"
            label="Try the camera again"
            onPress={() => setStart({ tries: start.tries + 1 })}
          />
        </Notice>
      )}
      <Problem error={task.error} />
      <Row>
        <IconButton
          label={torch ? 'Torch off' : 'Torch on'}
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          onPress={() => setTorch(!torch)}
        />
        <Button
          grow
          harmless
          icon="camera"
          label="Take photo"
          disabled={!ready || start.failed}
          busy={task.busy}
          onPress={shoot}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={title} subtitle={subtitle} scrolls={false} footer={footer} onClose={onClose}>
      <CameraView
        key={start.tries}
        ref={camera}
        onMountError={() => setStart({ ...start, failed: true })}
        facing="back"
        enableTorch={torch}
        onCameraReady={() => setReady(true)}
        style={styles.camera}
      />
    </Sheet>
  );
}
