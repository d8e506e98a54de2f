import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { SECOND } from '@rules';
import { useTask } from '@/components/hooks/useTask';
import { Button, IconButton, Notice, Problem, Row, Sheet } from '@/components/ui';
import { discardFile } from '@/services/files';
import styles from './styles';

const READY_TRIES = 20;
// Android reports no error for a camera that another app holds: it just never becomes ready.
const START_MS = 8 * SECOND;
// Android decodes its largest size unless told, and takes the nearest it has to this. iOS gives 1920 by 1080.
const PICTURE_SIZE = Platform.select({ android: '2048x1536' });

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

/** Takes one picture and hands its URI to `onPicture`, which may refuse it by throwing. The file then goes. */
export default function Viewfinder({ title, subtitle, onPicture, onClose }) {
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const [start, setStart] = useState({ tries: 0, failed: false });
  const task = useTask();

  useEffect(() => {
    if (ready) return undefined;
    const timer = setTimeout(setStart, START_MS, { tries: start.tries, late: true });
    return () => clearTimeout(timer);
  }, [ready, start.tries]);

  const failed = start.failed || (start.late && !ready);

  function tryAgain() {
    setReady(false);
    setStart({ tries: start.tries + 1 });
  }

  async function takePicture() {
    const uri = await capture(camera.current);
    await onPicture(uri).finally(() => discardFile(uri));
  }

  const shoot = async () => (await task.run(takePicture)) && onClose();
  const footer = (
    <>
      {failed && (
        <Notice tone="danger" text="The camera did not start. Close any other app that is using it.">
          <Button small harmless kind="plain" label="Try the camera again" onPress={tryAgain} />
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
          disabled={!ready || failed}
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
        pictureSize={PICTURE_SIZE}
        onCameraReady={() => setReady(true)}
        style={styles.camera}
      />
    </Sheet>
  );
}
